import { Text as NativeText, StyleSheet } from 'react-native';

import { useMaxFontScale } from '../../theme/FontScaleContext';
import { useColor } from '../../theme/ThemeContext';
import { fonts, typography } from '../../theme/tokens';

const HEADING_LEVELS = { title: 1, section: 2 };

export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const headingLevel = HEADING_LEVELS[variant];
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={textProps.role ? undefined : headingLevel}
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        { color: useColor(color) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
