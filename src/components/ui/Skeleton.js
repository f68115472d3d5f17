import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const PULSE_TIMING = { duration: 700, useNativeDriver: Platform.OS !== 'web' };

export function Skeleton({ count = 3, height = 72, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [1, 0.4].map((toValue) => Animated.timing(opacity, { toValue, ...PULSE_TIMING }));
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, { opacity }, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.card, { height, backgroundColor: colors.border }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  card: { borderRadius: radius.task },
});
