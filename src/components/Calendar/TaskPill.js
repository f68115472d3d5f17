import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

export const PILL_HEIGHT = 20;

/** A task's title inside a day of the wide grid. */
export function TaskPill({ task, lineCount = 1 }) {
  const { ink, tint } = useTheme().tones[`q${task.quadrant}`];
  return (
    <Text
      variant="meta"
      weight="semibold"
      color={ink}
      numberOfLines={lineCount}
      allowFontScaling={false}
      style={[styles.pill, { backgroundColor: tint }, task.status === 'done' && styles.done]}>
      {task.title}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    overflow: 'hidden',
    userSelect: 'none',
  },
  done: { textDecorationLine: 'line-through' },
});
