import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { DETAIL_PANE_WIDTH } from '../../theme/tokens';
import { LazyTaskDetail } from '../TaskDetail/LazyTaskDetail';
import { ClientProject } from './ClientProject';

/** A client's project, with the task `paneTaskId` beside it on a wide screen. */
export function ClientView({ project, viewName, paneTaskId }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { hasDetailPane } = useLayout();

  return (
    <View style={styles.frame}>
      <ClientProject
        project={project}
        viewName={viewName}
        onChangeView={(view) => navigation.setParams({ view })}
      />
      {hasDetailPane && Boolean(paneTaskId) && (
        <View style={[styles.pane, { borderLeftColor: colors.border }]}>
          <LazyTaskDetail
            isPane
            taskId={paneTaskId}
            onClose={() => navigation.setParams({ task: undefined })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  pane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1 },
});
