import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_MS } from '../../../domain/days';
import { RETENTION_DAYS } from '../../../domain/limits';
import { useNow } from '../../hooks/data/useNow';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useLayout } from '../../hooks/useLayout';
import { useOpenTask } from '../../hooks/useOpenTask';
import { radius, spacing } from '../../theme/tokens';
import { QuadrantChip } from '../Task/QuadrantChip';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function TrashRow({ task }) {
  const { t } = useTranslation('task');
  const { project, canEdit } = useProjectAccess(task.projectId);
  const { updateTasksWithUndo } = useTaskActions();
  const { hasLargeText } = useLayout();
  const openTask = useOpenTask();
  const elapsedDayCount = Math.trunc((useNow() - task.deletedAt) / DAY_MS);

  const restoreTask = () =>
    updateTasksWithUndo([{ id: task.id, fields: { deleted: false } }], t('trash.restored'));

  return (
    <Card style={styles.row}>
      <Touchable
        onPress={() => openTask(task.id)}
        style={[styles.task, hasLargeText && styles.fullWidth]}>
        <Text variant="row" numberOfLines={2}>
          {task.title}
        </Text>
        <View style={styles.details}>
          <QuadrantChip quadrant={task.quadrant} project={project} />
          <Text variant="meta" color="muted">
            {t('trash.daysLeft', { count: RETENTION_DAYS - elapsedDayCount })}
          </Text>
        </View>
      </Touchable>
      {canEdit && (
        <Chip
          icon="rotate-ccw"
          tone="primary"
          label={t('trash.restore')}
          accessibilityLabel={t('trash.restoreNamed', { title: task.title })}
          onPress={restoreTask}
          style={styles.restore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: spacing.md,
    padding: 0,
    borderRadius: radius.task,
  },
  task: { flex: 1, gap: spacing.xs, padding: spacing.lg, borderRadius: radius.task },
  fullWidth: { minWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  restore: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
