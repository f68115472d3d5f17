import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useAgendaRows } from '../../hooks/people/useAgendaRows';
import { useIsLoadingAccount } from '../../hooks/sync/useIsLoadingAccount';
import { useOpenTask } from '../../hooks/useOpenTask';
import { formatNumber } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { TaskListRow } from '../Task/TaskListRow';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

const COUNT_TONES = { late: 'danger', finished: 'success' };

function AgendaHeading({ section, taskCount, name }) {
  const { t } = useTranslation('people');
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text variant="section" style={styles.title}>
          {t(`sections.${section}.title`, { name })}
        </Text>
        {taskCount > 0 && (
          <Chip
            size="small"
            tone={COUNT_TONES[section] ?? 'primary'}
            label={formatNumber(taskCount)}
          />
        )}
      </View>
      {taskCount === 0 && <Text color="muted">{t(`sections.${section}.empty`)}</Text>}
    </View>
  );
}

export function AgendaList({ personId, name, projectIds, onShowMatrix }) {
  const { t } = useTranslation('people');
  const { rows, expandSection } = useAgendaRows(personId, projectIds);
  const { toggleDone } = useTaskActions();
  const openTask = useOpenTask();
  const isEmpty = !rows.some(({ type }) => type === 'task');
  const isLoading = useIsLoadingAccount() && isEmpty;
  const handlePress = useCallback((task) => openTask(task.id), [openTask]);

  function renderRow({ item: { type, section, taskCount, task } }) {
    if (type === 'heading')
      return <AgendaHeading section={section} taskCount={taskCount} name={name} />;
    if (type === 'task')
      return (
        <TaskListRow task={task} onPress={handlePress} onToggle={toggleDone} style={styles.task} />
      );
    const label = t('showAll', { total: formatNumber(taskCount) });
    return <Button variant="link" label={label} onPress={() => expandSection(section)} />;
  }

  if (isLoading) return <Skeleton style={styles.list} />;
  if (isEmpty) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="check"
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={onShowMatrix}
        />
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  empty: { flexGrow: 1 },
  heading: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1 },
  task: { marginBottom: spacing.md },
});
