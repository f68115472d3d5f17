import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 32, style }) {
  const { colors } = useTheme();
  const fontSize = Math.max(10, Math.round(size * 0.38));
  return (
    <View
      role="img"
      aria-label={name}
      aria-hidden={!name}
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.soft }, style]}>
      {name ? (
        <Text
          weight="bold"
          color="link"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="link" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
