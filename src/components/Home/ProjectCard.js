import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useLayout } from '../../hooks/useLayout';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { getProjectIcon } from '../Project/projectIcon';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

const MAX_TILE_COUNT = 99;

function CountTile({ quadrant, count }) {
  const { ink, tint } = useTheme().tones[`q${quadrant}`];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Text variant="meta" weight="bold" color={ink} allowFontScaling={false}>
        {count > MAX_TILE_COUNT ? `${MAX_TILE_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** `openCounts` lists the number of open tasks in quadrant order. */
export function ProjectCard({ project, openCounts, onOpen }) {
  const { t } = useTranslation('home');
  const { hasLargeText } = useLayout();
  const getQuadrantName = useQuadrantName(project);
  const isLoading = useSyncStatus((status) => project.id in status.loadingProjects);
  const total = formatNumber(openCounts.reduce((sum, count) => sum + count, 0));
  const visibility = t(`visibility.${project.visibility}`);
  const countLabels = QUADRANTS.map(
    (quadrant, index) => `${getQuadrantName(quadrant)} ${openCounts[index]}`
  );
  const visibilityChip = (
    <Chip
      size="small"
      icon={getProjectIcon(project)}
      label={visibility}
      tone={project.visibility === 'shared' ? 'primary' : 'neutral'}
      style={hasLargeText && styles.stackedChip}
    />
  );

  return (
    <Card
      testID="project-card"
      label={[project.name, visibility, ...(isLoading ? [t('loading')] : countLabels)].join(', ')}
      onPress={() => onOpen(project.id)}
      style={styles.card}>
      <View style={styles.tiles}>
        {QUADRANTS.map((quadrant, index) => (
          <CountTile
            key={quadrant}
            quadrant={quadrant}
            count={isLoading ? null : openCounts[index]}
          />
        ))}
      </View>
      <View style={styles.text}>
        <Text variant="card" numberOfLines={2}>
          {project.name}
        </Text>
        <Text variant="meta" color="muted">
          {isLoading ? t('loading') : t('projects.openCount', { total })}
        </Text>
        {hasLargeText && visibilityChip}
      </View>
      {!hasLargeText && visibilityChip}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 14 },
  tiles: { width: 64, flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  tile: { width: 30, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  text: { flex: 1 },
  stackedChip: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
