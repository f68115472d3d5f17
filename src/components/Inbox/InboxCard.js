import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { formatDateTime } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { QuadrantTile } from '../Pickers/QuadrantTile';
import { getProjectIcon } from '../Project/projectIcon';
import { FocusCard } from '../Task/FocusCard';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';

export function InboxCard({ task, projects, onMove }) {
  const { t } = useTranslation('capture');
  const { timezone } = useProfile();
  const { updateTask } = useTaskActions();
  const isOnline = useIsOnline();
  const now = useNow();

  return (
    <>
      <FocusCard
        task={task}
        caption={t('inbox.addedAt', { time: formatDateTime(task.createdAt, timezone, now) })}
      />
      <Text variant="label" color="muted" style={styles.question}>
        {t('inbox.quadrantQuestion')}
      </Text>
      <View role="radiogroup" aria-label={t('inbox.quadrantQuestion')} style={styles.grid}>
        {QUADRANTS.map((quadrant) => (
          <QuadrantTile
            key={quadrant}
            quadrant={quadrant}
            name={t(`common:quadrants.${quadrant}.name`)}
            isSelected={quadrant === task.quadrant}
            onPress={() => updateTask(task.id, { quadrant })}
            style={styles.tile}
          />
        ))}
      </View>
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('inbox.offline')} />}
      {projects.length === 0 ? (
        <Notice message={t('inbox.noProjects')} />
      ) : (
        <SettingsGroup title={t('inbox.projectQuestion')}>
          {projects.map((project) => (
            <SettingsRow
              key={project.id}
              icon={getProjectIcon(project)}
              label={project.name}
              disabled={!isOnline}
              onPress={() => onMove(project.id)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { minHeight: 0, paddingVertical: spacing.md },
});
