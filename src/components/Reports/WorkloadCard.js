import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useMemberLookup } from '../../hooks/reports/useMemberLookup';
import { useWorkloads } from '../../hooks/reports/useWorkloads';
import { useIsLoadingAccount } from '../../hooks/sync/useIsLoadingAccount';
import { useLayout } from '../../hooks/useLayout';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { StackedBar } from '../Charts/StackedBar';
import { QuadrantChip } from '../Task/QuadrantChip';
import { Avatar } from '../ui/Avatar';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReportCard } from './ReportCard';

function WorkloadRow({ workload, member, project, maxOpenCount }) {
  const { t } = useTranslation('reports');
  const { quadrants } = useTheme();
  const { hasLargeText } = useLayout();
  const navigation = useNavigation();
  const getQuadrantName = useQuadrantName(project);
  const { memberId, openCount, byQuadrant } = workload;
  const segments = QUADRANTS.map((key) => ({
    key,
    value: byQuadrant[key],
    color: quadrants[key].ink,
  }));
  const segmentLabels = segments.map(({ key, value }) => `${getQuadrantName(key)} ${value}`);

  return (
    <Touchable
      label={[member.label, ...segmentLabels].join(', ')}
      onPress={() => navigation.navigate('Person', { userId: memberId })}
      style={styles.row}>
      <Avatar name={member.displayName} />
      <View style={styles.chart}>
        <View style={!hasLargeText && styles.caption}>
          <Text variant="row" numberOfLines={1} style={!hasLargeText && styles.name}>
            {member.label}
          </Text>
          <Text variant="meta" color="muted" style={!hasLargeText && styles.summary}>
            {t('workload.summary', {
              urgentCount: byQuadrant[1],
              urgentName: getQuadrantName(1),
              openCount,
            })}
          </Text>
        </View>
        <StackedBar segments={segments} maxValue={maxOpenCount} />
      </View>
    </Touchable>
  );
}

/** `project` is the selected project, whose quadrant names apply, or undefined. */
export function WorkloadCard({ projects, project }) {
  const { t } = useTranslation('reports');
  const workloads = useWorkloads(projects);
  const getMember = useMemberLookup(projects);
  const isLoading = useIsLoadingAccount();
  if (workloads.length === 0) return null;

  const maxOpenCount = Math.max(...workloads.map(({ openCount }) => openCount));
  if (isLoading && maxOpenCount === 0) return <Skeleton count={1} height={180} />;
  return (
    <ReportCard title={t('workload.title')} subtitle={t('workload.subtitle')}>
      <View>
        {workloads.map((workload) => (
          <WorkloadRow
            key={workload.memberId}
            workload={workload}
            member={getMember(workload.memberId)}
            project={project}
            maxOpenCount={maxOpenCount}
          />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {QUADRANTS.map((quadrant) => (
          <QuadrantChip key={quadrant} quadrant={quadrant} project={project} />
        ))}
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.chip,
  },
  chart: { flex: 1, gap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  summary: { maxWidth: '65%', textAlign: 'right' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
