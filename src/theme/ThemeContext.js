import { createContext, useContext } from 'react';

import { THEMES } from './themes';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves `color`, a key of the theme's colours or a colour value, to a colour value. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}
