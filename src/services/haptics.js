import * as Haptics from 'expo-haptics';

const EFFECTS = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  complete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  select: () => Haptics.selectionAsync(),
};

export function playHaptic(effectName) {
  EFFECTS[effectName]();
}
