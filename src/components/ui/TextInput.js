import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useMaxFontScale } from '../../theme/FontScaleContext';
import { useTheme } from '../../theme/ThemeContext';
import { typography } from '../../theme/tokens';

export function TextInput({ variant = 'bodyLarge', multiline, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      multiline={multiline}
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        { color: colors.text },
        multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
