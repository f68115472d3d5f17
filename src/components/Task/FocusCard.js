import { StyleSheet } from 'react-native';

import { removeMarkup } from '../../../domain/text/removeMarkup';
import { useOpenTask } from '../../hooks/useOpenTask';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { DeadlineChip } from './DeadlineChip';

/** The one task that the user is deciding on. A tap opens it. */
export function FocusCard({ task, caption, children }) {
  const openTask = useOpenTask();
  return (
    <Card aria-live="polite" onPress={() => openTask(task.id)} style={styles.card}>
      <Text role="none" variant="section" numberOfLines={4}>
        {task.title}
      </Text>
      {task.notes !== '' && (
        <Text color="muted" numberOfLines={2}>
          {removeMarkup(task.notes)}
        </Text>
      )}
      <ChipRow style={styles.details}>
        {children}
        <DeadlineChip task={task} />
        <Text variant="meta" color="muted" style={styles.caption}>
          {caption}
        </Text>
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the buttons below in one place from card to card.
  card: { minHeight: 116, justifyContent: 'space-between', gap: spacing.md },
  details: { rowGap: spacing.xs },
  caption: { flexShrink: 1 },
});
