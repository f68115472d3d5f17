import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaskHistory } from '../../hooks/history/useTaskHistory';
import { spacing } from '../../theme/tokens';
import { ProGate } from '../Billing/ProGate';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { HistoryEntry } from './HistoryEntry';

function HistoryList({ task, project, canEdit }) {
  const { t } = useTranslation('history');
  const { entries, isLoading, error, retry, hasMore, loadMore, restoreEntry } = useTaskHistory(
    task,
    project
  );

  if (error) return <ErrorState isCompact error={error} onRetry={retry} />;
  if (isLoading) return <Skeleton count={2} />;

  return (
    <>
      <View role="list" aria-label={t('title')} style={styles.list}>
        {entries.map((entry) => (
          <HistoryEntry
            key={entry.version}
            entry={entry}
            project={project}
            onRestore={canEdit && entry.canRestore ? () => restoreEntry(entry) : undefined}
          />
        ))}
      </View>
      {hasMore && <Button variant="link" label={t('showEarlier')} onPress={loadMore} />}
    </>
  );
}

export function TaskHistory({ task, project, canEdit }) {
  return (
    <ProGate feature="history" projectId={project.id}>
      <HistoryList task={task} project={project} canEdit={canEdit} />
    </ProGate>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gutter, paddingTop: spacing.md },
});
