import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRescheduleTask } from '../../hooks/calendar/useRescheduleTask';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useIsLoadingAccount } from '../../hooks/sync/useIsLoadingAccount';
import { useOpenTask } from '../../hooks/useOpenTask';
import { formatDay } from '../../locales/format';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { FirstSyncGate } from '../Sync/FirstSyncGate';
import { TaskFlashList } from '../Task/TaskFlashList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { AgendaRow } from './AgendaRow';

function EmptyDay({ canAdd }) {
  const { t } = useTranslation('calendar');
  if (useIsLoadingAccount()) return <Skeleton count={2} height={64} />;
  return (
    <FirstSyncGate isCompact>
      <EmptyState
        isCompact
        icon="sun"
        title={t('empty.title')}
        message={t(canAdd ? 'empty.message' : 'empty.readOnlyMessage')}
      />
    </FirstSyncGate>
  );
}

/** The tasks due on `day`. `header` scrolls with them. Without `onAdd`, no task can be added. */
export function DayAgenda({ day, today, tasks, header, onAdd }) {
  const { t } = useTranslation('calendar');
  const { toggleDone } = useTaskActions();
  const openTask = useOpenTask();
  const rescheduleTask = useRescheduleTask();
  const handlePress = useCallback((task) => openTask(task.id), [openTask]);

  const renderItem = useCallback(
    ({ item }) => (
      <AgendaRow
        task={item}
        day={day}
        onPress={handlePress}
        onToggle={toggleDone}
        onReschedule={rescheduleTask}
      />
    ),
    [day, handlePress, toggleDone, rescheduleTask]
  );

  const addButton = onAdd && (
    <Button
      variant="soft"
      size="small"
      icon="plus"
      label={t('add')}
      accessibilityLabel={t('addOnDay', { day: formatDay(day, 'long') })}
      onPress={onAdd}
    />
  );

  return (
    <TaskFlashList
      data={tasks}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          <SectionTitle
            title={day === today ? t('today') : formatDay(day, 'long')}
            action={addButton}
            style={styles.title}
          />
        </>
      }
      ListEmptyComponent={<EmptyDay canAdd={Boolean(onAdd)} />}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, marginTop: 0, marginBottom: spacing.md },
});
