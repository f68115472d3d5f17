import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../hooks/data/useAccount';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { useMatrixContext } from './MatrixContext';
import { MatrixRowChips } from './MatrixRowChips';

const CHECKBOX_COLUMN_WIDTH = 26;

export function MatrixRowContent({ task, project, isOneLine }) {
  const { userId } = useAccount();
  const { project: matrixProject, isLargeTextGrid } = useMatrixContext();
  const spansProjects = !matrixProject;
  const isDone = task.status === 'done';
  const owner = project?.members[task.ownerId];
  // The user's own initials say nothing in a private project, or among their own tasks.
  const isOwnerImplied =
    task.ownerId === userId && (spansProjects || project?.visibility === 'private');

  return (
    <View
      style={[isOneLine ? styles.oneLine : styles.stacked, isLargeTextGrid && styles.fullWidth]}>
      <Text
        variant="row"
        color={isDone ? 'muted' : 'text'}
        numberOfLines={isOneLine ? 2 : 3}
        testID="matrix-row-title"
        style={[
          isOneLine ? styles.oneLineTitle : styles.stackedTitle,
          isLargeTextGrid && styles.condensed,
          isDone && styles.done,
        ]}>
        {task.title}
      </Text>
      <View
        style={[
          styles.details,
          isOneLine && styles.oneLineDetails,
          isLargeTextGrid && styles.besideCheckbox,
        ]}>
        <MatrixRowChips task={task} />
        {spansProjects && (
          <Text
            variant="meta"
            color="muted"
            numberOfLines={1}
            style={[styles.project, isOneLine && styles.oneLineProject]}>
            {project?.name}
          </Text>
        )}
        {owner && !isOwnerImplied && (
          <Avatar name={owner.displayName} size={22} style={!isOneLine && styles.stackedOwner} />
        )}
      </View>
    </View>
  );
}

// The content takes no pointer events: a browser ends a touch whose target is removed, which
// recycling does to a chip, but never to the row around it.
const styles = StyleSheet.create({
  stacked: { gap: 3, paddingTop: 11, paddingBottom: spacing.sm, pointerEvents: 'none' },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, pointerEvents: 'none' },
  // The checkbox's column would leave large text too little width for a word.
  fullWidth: { flexDirection: 'column-reverse', marginLeft: -CHECKBOX_COLUMN_WIDTH, paddingTop: 9 },
  besideCheckbox: { minHeight: 24, marginLeft: CHECKBOX_COLUMN_WIDTH },
  condensed: { letterSpacing: -0.4 },
  stackedTitle: { fontSize: 13, lineHeight: 17 },
  oneLineTitle: { flex: 1, minWidth: 0 },
  done: { textDecorationLine: 'line-through' },
  project: { flexShrink: 1, paddingLeft: 1 },
  oneLineProject: { maxWidth: 150 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  oneLineDetails: {
    maxWidth: '60%',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    padding: 3,
  },
  stackedOwner: { marginLeft: 'auto' },
});
