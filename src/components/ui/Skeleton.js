import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Pulse } from './Pulse';

export function Skeleton({ count = 3, height = 72, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = useReducedMotion() ? View : Pulse;
  return (
    <Container accessible role="progressbar" aria-label={t('loading')} style={[styles.list, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.card, { height, backgroundColor: colors.border }]} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  card: { borderRadius: radius.task },
});
