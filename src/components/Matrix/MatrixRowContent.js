import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { useMatrixContext } from './MatrixContext';
import { MatrixRowChips } from './MatrixRowChips';

export function MatrixRowContent({ task, project, isOneLine }) {
  const showsProject = !useMatrixContext().project;
  const isDone = task.status === 'done';
  // A private project has one member, so initials would say nothing.
  const owner = project?.visibility === 'shared' ? project.members[task.ownerId] : undefined;

  return (
    <View style={isOneLine ? styles.oneLine : styles.stacked}>
      <Text
        variant="row"
        color={isDone ? 'muted' : 'text'}
        numberOfLines={isOneLine ? 1 : 3}
        testID="matrix-row-title"
        style={[isOneLine ? styles.oneLineTitle : styles.stackedTitle, isDone && styles.done]}>
        {task.title}
      </Text>
      {showsProject && (
        <Text variant="meta" color="muted" numberOfLines={1} style={isOneLine && styles.project}>
          {project?.name}
        </Text>
      )}
      <View style={[styles.details, isOneLine && styles.oneLineDetails]}>
        <View style={[styles.chips, isOneLine && styles.oneLineChips]}>
          <MatrixRowChips task={task} />
        </View>
        {owner && <Avatar name={owner.displayName} size={22} />}
      </View>
    </View>
  );
}

// The content takes no pointer events: a browser ends a touch whose target is removed, which
// recycling does to a chip, but never to the row around it.
const styles = StyleSheet.create({
  stacked: { gap: 3, paddingTop: 11, paddingBottom: spacing.sm, pointerEvents: 'none' },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, pointerEvents: 'none' },
  stackedTitle: { fontSize: 13, lineHeight: 17 },
  oneLineTitle: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  project: { maxWidth: '22%' },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  oneLineDetails: { maxWidth: '55%', gap: spacing.md, padding: 3 },
  chips: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  oneLineChips: { justifyContent: 'flex-end' },
});
