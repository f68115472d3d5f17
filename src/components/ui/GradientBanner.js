import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function GradientBanner({ title, titleVariant = 'card', message, trailing, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.banner, { backgroundColor: colors.primary }]}>
      <Gradient style={StyleSheet.absoluteFill} />
      <View style={styles.text}>
        <Text role="none" variant={titleVariant} color="onPrimary">
          {title}
        </Text>
        {Boolean(message) && <Text color="onPrimary">{message}</Text>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="onPrimary" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 18,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
