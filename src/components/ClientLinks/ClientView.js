import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '../../hooks/data/useRow';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useLayout } from '../../hooks/useLayout';
import { OpenTaskContext } from '../../hooks/useOpenTask';
import { useTheme } from '../../theme/ThemeContext';
import { TaskDetail } from '../TaskDetail/TaskDetail';
import { ClientProject } from './ClientProject';

/** A client's whole page. The view and the open task are route params, so a reload keeps them. */
export function ClientView({ projectId, viewName, taskId, fallback }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { hasDetailPane } = useLayout();
  const project = useRow('project', projectId);
  const isLoaded = useSyncStatus((status) => status.isCurrent);
  const openTask = useCallback((id) => navigation.setParams({ task: id }), [navigation]);
  if (!isLoaded || !project) return fallback;

  const isProjectCovered = Boolean(taskId) && !hasDetailPane;
  const taskStyle = hasDetailPane
    ? [styles.pane, { borderLeftColor: colors.border }]
    : StyleSheet.absoluteFill;
  return (
    <OpenTaskContext value={openTask}>
      <View style={styles.frame}>
        <View aria-hidden={isProjectCovered} inert={isProjectCovered} style={styles.project}>
          <ClientProject
            project={project}
            viewName={viewName}
            onChangeView={(view) => navigation.setParams({ view })}
          />
        </View>
        {Boolean(taskId) && (
          <View style={taskStyle}>
            <TaskDetail
              isPane={hasDetailPane}
              taskId={taskId}
              onClose={() => openTask(undefined)}
            />
          </View>
        )}
      </View>
    </OpenTaskContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  project: { flex: 1 },
  pane: { width: 390, borderLeftWidth: 1 },
});
