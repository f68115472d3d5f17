import { StyleSheet, View } from 'react-native';

import { useIsBecomingUrgent } from '../../hooks/coaching/useIsBecomingUrgent';
import { useUrgency } from '../../hooks/coaching/useUrgency';
import { i18n } from '../../locales/i18n';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const t = i18n.getFixedT(null, 'coaching');

function MarkTitle({ style }) {
  const { ink } = useTheme().tones.warning;
  return (
    <Text variant="meta" weight="bold" color={ink} style={[styles.text, style]}>
      {t('urgency.title')}
    </Text>
  );
}

function MarkActions({ task }) {
  const { ink } = useTheme().tones.warning;
  const { reason, moveLabel, moveTask, dismissMark } = useUrgency(task);
  return (
    <>
      <Touchable accessibilityHint={reason} onPress={moveTask} style={styles.move}>
        <MarkTitle />
        <Text variant="meta" weight="bold" color="link" style={styles.text}>
          {moveLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="x"
        iconSize={16}
        color={ink}
        label={t('urgency.dismiss')}
        onPress={dismissMark}
      />
    </>
  );
}

/** The foot of a matrix row whose task is becoming urgent. Renders nothing for other tasks. */
export function UrgencyMark({ task, hasActions }) {
  const { tint } = useTheme().tones.warning;
  if (!useIsBecomingUrgent(task)) return null;
  return (
    <View style={[styles.mark, { backgroundColor: tint }]}>
      {hasActions ? <MarkActions task={task} /> : <MarkTitle style={styles.readOnlyTitle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: 2,
    marginTop: 0,
    borderRadius: radius.chip,
  },
  move: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.chip,
  },
  // Extending into the dismiss button's padding keeps each label on one line at 320 points.
  text: { flexShrink: 1, marginRight: -spacing.lg, fontSize: 11, letterSpacing: -0.15 },
  readOnlyTitle: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
