import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InboxCard } from '../components/Inbox/InboxCard';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useInboxSorting } from '../hooks/capture/useInboxSorting';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { useTaskActions } from '../hooks/data/useTaskActions';
import { isConnecting } from '../hooks/sync/useIsLoadingAccount';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';

export function SortInboxScreen() {
  const { t } = useTranslation('capture');
  const goBack = useGoBack();
  const { isWide } = useLayout();
  const { toggleDone, deleteTask } = useTaskActions();
  const { task, projects, remainingCount, skippedCount, moveTask, skipTask } = useInboxSorting();
  const isSyncing = useSyncStatus(isConnecting);

  const buttonProps = { size: 'small', variant: 'soft', style: styles.button };
  const header = (
    <ScreenHeader
      hasBack
      title={t('inbox.sortTitle')}
      subtitle={task && t('inbox.remaining', { count: remainingCount })}
    />
  );
  const buttons = task && (
    <View style={[styles.buttons, !isWide && styles.footer]}>
      <Button
        {...buttonProps}
        variant="danger"
        icon="trash-2"
        label={t('common:delete')}
        onPress={() => deleteTask(task)}
      />
      <Button
        {...buttonProps}
        icon="check"
        label={t('inbox.complete')}
        onPress={() => toggleDone(task)}
      />
      <Button {...buttonProps} icon="skip-forward" label={t('inbox.skip')} onPress={skipTask} />
    </View>
  );

  return (
    <Screen isScrollable header={header} footer={!isWide && buttons}>
      {task && <InboxCard task={task} projects={projects} onMove={moveTask} />}
      {isWide && buttons}
      {!task && isSyncing && <Skeleton height={116} />}
      {!task && !isSyncing && (
        <FirstSyncGate>
          <EmptyState
            icon="inbox"
            title={t(skippedCount > 0 ? 'inbox.skippedTitle' : 'inbox.emptyTitle')}
            message={t(skippedCount > 0 ? 'inbox.skipped' : 'inbox.emptyMessage', {
              count: skippedCount,
            })}
            actionLabel={t('inbox.finish')}
            onAction={goBack}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
