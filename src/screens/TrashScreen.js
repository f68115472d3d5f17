import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RETENTION_DAYS } from '../../domain/limits';
import { ProjectUnavailable } from '../components/Project/ProjectUnavailable';
import { ReadOnlyNotice } from '../components/Project/ReadOnlyNotice';
import { TrashRow } from '../components/Trash/TrashRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { VirtualList } from '../components/ui/VirtualList';
import { useProjectAccess } from '../hooks/data/useProjectAccess';
import { useIsLoadingAccount } from '../hooks/sync/useIsLoadingAccount';
import { useTrashedTasks } from '../hooks/task/useTrashedTasks';
import { useGoBack } from '../hooks/useGoBack';
import { spacing } from '../theme/tokens';

const renderTask = ({ item }) => <TrashRow task={item} />;

export function TrashScreen({ route }) {
  const { t } = useTranslation('task');
  const { projectId } = route.params;
  const { project, readOnlyReason } = useProjectAccess(projectId);
  const tasks = useTrashedTasks(projectId);
  const isLoading = useIsLoadingAccount();
  const goBack = useGoBack();
  const retentionMessage = t('trash.retention', { dayCount: RETENTION_DAYS });
  if (!project) return <ProjectUnavailable />;

  return (
    <Screen header={<ScreenHeader hasBack title={t('trash.title')} subtitle={project.name} />}>
      {tasks.length === 0 && isLoading && <Skeleton style={styles.list} />}
      {tasks.length === 0 && !isLoading && (
        <EmptyState
          icon="trash-2"
          title={t('trash.empty')}
          message={retentionMessage}
          actionLabel={t('goBack')}
          onAction={goBack}
        />
      )}
      {tasks.length > 0 && (
        <VirtualList
          data={tasks}
          renderItem={renderTask}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              {readOnlyReason && (
                <ReadOnlyNotice
                  projectId={projectId}
                  message={t(`matrix:readOnly.${readOnlyReason}`)}
                  style={styles.notice}
                />
              )}
              <Text color="muted" style={styles.message}>
                {retentionMessage}
              </Text>
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  notice: { marginBottom: spacing.lg },
  message: { paddingBottom: spacing.lg },
});
