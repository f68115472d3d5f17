import { View } from 'react-native';

import { useRow } from '../../hooks/data/useRow';
import { useTheme } from '../../theme/ThemeContext';
import { TaskCheckbox } from '../Task/TaskCheckbox';
import { MatrixRowContent } from './MatrixRowContent';
import { CHECKBOX_SIZE, rowStyles } from './rowStyles';

export function LiftedRow({ task, isOneLine }) {
  const { colors, shadows } = useTheme();
  const project = useRow('project', task.projectId);
  return (
    <View style={[rowStyles.card, shadows.raised, { backgroundColor: colors.card }]}>
      <TaskCheckbox task={task} size={CHECKBOX_SIZE} disabled style={rowStyles.checkbox} />
      <View style={[rowStyles.body, { borderColor: colors.border }]}>
        <MatrixRowContent task={task} project={project} isOneLine={isOneLine} />
      </View>
    </View>
  );
}
