import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

export const PILL_HEIGHT = 20;

/** A task's title inside a day of the wide grid. */
export function TaskPill({ task }) {
  const { ink, tint } = useTheme().tones[task.quadrant === 4 ? 'neutral' : `q${task.quadrant}`];
  return (
    <Text
      variant="meta"
      weight="semibold"
      color={ink}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.pill, { backgroundColor: tint }, task.status === 'done' && styles.done]}>
      {task.title}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    lineHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: 6,
    overflow: 'hidden',
    userSelect: 'none',
  },
  done: { textDecorationLine: 'line-through' },
});
