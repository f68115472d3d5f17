import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 6, md: 8, lg: 12, gutter: 16, xl: 24, xxl: 32 };

export const radius = {
  chip: 10,
  control: 14,
  task: 16,
  input: 18,
  card: 20,
  sheet: 28,
  panel: 32,
  round: 999,
};

export const motion = { fast: 200, slow: 400 };
export const breakpoints = { largeText: 260, narrow: 340, wide: 768, detailPane: 1100 };

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 56;
export const DETAIL_PANE_WIDTH = 390;
export const CONTENT_MAX_WIDTH = 760;
export const FLOATING_BUTTON_CLEARANCE = 92;

// Phones fall back to the system font for other scripts; a browser needs the fallback named.
const toFontFamily = (name) =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  regular: toFontFamily('PlusJakartaSans_500Medium'),
  semibold: toFontFamily('PlusJakartaSans_600SemiBold'),
  bold: toFontFamily('PlusJakartaSans_700Bold'),
  extrabold: toFontFamily('PlusJakartaSans_800ExtraBold'),
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 29 },
  section: { fontFamily: fonts.extrabold, fontSize: 18, lineHeight: 24 },
  card: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  row: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};
