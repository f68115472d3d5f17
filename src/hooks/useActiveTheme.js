import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../store/preferencesStore';
import { THEMES } from '../theme/themes';

/** Returns the theme that the user picked, or the one that matches the system's appearance. */
export function useActiveTheme() {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const preference = usePreferencesStore((state) => state.themePreference);
  return THEMES[preference] ?? systemTheme;
}
