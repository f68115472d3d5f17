import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TASK_SCOPES } from '../../domain/matrix/scopes';
import { Matrix } from '../components/Matrix/Matrix';
import { ViewHeader } from '../components/Project/ViewHeader';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/data/useAccount';
import { useMyTasksFilter } from '../hooks/matrix/useMyTasksFilter';
import { useTaskCountsByAccess } from '../hooks/matrix/useTaskCountsByAccess';
import { useLayout } from '../hooks/useLayout';
import { useMatrixStore } from '../store/matrixStore';
import { openQuickAdd } from '../store/quickAddStore';
import { useSelectionStore } from '../store/selectionStore';
import { spacing } from '../theme/tokens';

const SELECTION_SCOPE = 'myTasks';

export function MyTasksScreen() {
  const { t } = useTranslation('matrix');
  const { userId } = useAccount();
  const { myTasksScope: scope, setMyTasksScope } = useMatrixStore();
  const { filter, emptyReason, filterProps } = useMyTasksFilter(scope);
  const { taskCount, editableCount } = useTaskCountsByAccess(filter);
  const startSelection = useSelectionStore((state) => state.start);
  const ownerId = scope === 'delegated' ? null : userId;
  const addTask = useCallback(
    (quadrant) => openQuickAdd({ quadrant, ownerId }, { staysOpen: true }),
    [ownerId]
  );

  const context = useLayout().isNarrow ? 'narrow' : undefined;
  const options = TASK_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`, { context }) }));
  const selectAction = editableCount > 0 && {
    label: t('selectTasks'),
    icon: 'check-square',
    onPress: () => startSelection(SELECTION_SCOPE),
  };
  const header = (
    <ViewHeader
      title={t('common:tabs.myTasks')}
      switcher={{ label: t('scopes.label'), options, value: scope, onChange: setMyTasksScope }}
      filterProps={filterProps}
      menuLabel={t('common:more')}
      menuActions={[selectAction]}
    />
  );

  return (
    <Screen maxWidth={null} header={header}>
      <FirstSyncGate hasLocalRows={taskCount > 0} skeletonStyle={styles.skeleton}>
        <Matrix
          filter={filter}
          emptyReason={emptyReason}
          onAddTask={addTask}
          selectionScope={SELECTION_SCOPE}
        />
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
