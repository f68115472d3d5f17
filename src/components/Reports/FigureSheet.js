import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useFigureTasks } from '../../hooks/reports/useFigureTasks';
import { useIsLoadingAccount } from '../../hooks/sync/useIsLoadingAccount';
import { useOpenTask } from '../../hooks/useOpenTask';
import { spacing } from '../../theme/tokens';
import { TaskListRow } from '../Task/TaskListRow';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { formatPeriod } from './formatPeriod';

// FlashList cannot size itself to its content.
const ESTIMATED_ROW_HEIGHT = 80;
const MAX_VISIBLE_ROWS = 6;

function FigureTaskList({ figure, onOpenTask }) {
  const { t } = useTranslation('reports');
  const tasks = useFigureTasks(figure);
  const { toggleDone } = useTaskActions();
  const isLoading = useIsLoadingAccount();
  if (tasks.length === 0 && isLoading) return <Skeleton />;
  if (tasks.length === 0) return <EmptyState isCompact icon="inbox" message={t('noTasks')} />;

  return (
    <View
      style={[
        styles.list,
        { height: Math.min(tasks.length, MAX_VISIBLE_ROWS) * ESTIMATED_ROW_HEIGHT },
      ]}>
      <VirtualList
        data={tasks}
        renderItem={({ item }) => (
          <TaskListRow task={item} onPress={onOpenTask} onToggle={toggleDone} style={styles.row} />
        )}
      />
    </View>
  );
}

/** Lists the tasks that `figure.metric` counts in `figure.period` and `figure.projects`. */
export function FigureSheet({ figure, onClose }) {
  const { t } = useTranslation('reports');
  const openTask = useOpenTask();
  const metricName = t(`metrics.${figure.metric}`);
  const title = figure.label
    ? t('joined', { first: metricName, second: figure.label })
    : metricName;

  function handleOpenTask(task) {
    onClose();
    openTask(task.id);
  }

  return (
    <Sheet isVisible isScrollable={false} title={title} onClose={onClose}>
      <View style={styles.caption}>
        <Text color="muted">{formatPeriod(figure.period)}</Text>
        {figure.metric === 'openDue' && <Text color="muted">{t('rate.formula')}</Text>}
      </View>
      <FigureTaskList figure={figure} onOpenTask={handleOpenTask} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -spacing.md, paddingHorizontal: spacing.xs },
  list: { flexShrink: 1 },
  row: { marginBottom: spacing.md },
});
