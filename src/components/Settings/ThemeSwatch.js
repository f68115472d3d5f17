import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { THEMES } from '../../theme/themes';
import { radius } from '../../theme/tokens';

/** The background of the theme that `preference` selects. 'system' shows light beside dark. */
export function ThemeSwatch({ preference }) {
  const { colors } = useTheme();
  const themes = preference === 'system' ? [THEMES.light, THEMES.dark] : [THEMES[preference]];
  return (
    <View style={[styles.swatch, { borderColor: colors.track }]}>
      {themes.map((theme) => (
        <View
          key={theme.name}
          style={[styles.fill, { backgroundColor: theme.colors.background }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 28,
    height: 28,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});
