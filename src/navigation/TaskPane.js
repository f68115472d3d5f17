import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LazyTaskDetail } from '../components/TaskDetail/LazyTaskDetail';
import { useCurrentRoute } from '../hooks/useCurrentRoute';
import { useLayout } from '../hooks/useLayout';
import { navigationRef } from '../services/navigationRef';
import { useTheme } from '../theme/ThemeContext';
import { DETAIL_PANE_WIDTH } from '../theme/tokens';
import { ScreenBoundary } from './ScreenBoundary';

/** The pane's task is the `task` param of the focused screen, so the URL keeps it. */
export function openTaskInPane(taskId) {
  if (navigationRef.getCurrentRoute().name === 'Task') navigationRef.navigate('Task', { taskId });
  else navigationRef.setParams({ task: taskId, tab: undefined });
}

function selectTab(tab) {
  navigationRef.setParams({ tab });
}

function closePane() {
  navigationRef.setParams({ task: undefined, tab: undefined });
}

export function TaskPane() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasDetailPane } = useLayout();
  const taskId = useCurrentRoute((route) => route.params?.task);
  const tab = useCurrentRoute((route) => route.params?.tab);

  // After a resize, or with a link from a wider window, the task opens as a screen.
  useEffect(() => {
    if (!taskId || hasDetailPane) return;
    closePane();
    navigationRef.navigate('Task', { taskId, tab });
  }, [taskId, tab, hasDetailPane]);

  if (!taskId || !hasDetailPane) return null;
  return (
    <View
      key={taskId}
      role="complementary"
      aria-label={t('navigation.taskPane')}
      style={[styles.pane, { backgroundColor: colors.background, borderLeftColor: colors.border }]}>
      <ScreenBoundary onClose={closePane}>
        <LazyTaskDetail
          isPane
          taskId={taskId}
          tab={tab}
          onChangeTab={selectTab}
          onClose={closePane}
        />
      </ScreenBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1 },
});
