import { createContext, useContext } from 'react';

export const MAX_FONT_SCALE = 2;
// As in iOS and Android, headings grow less than body text, so that their words fit on a line.
const HEADING_MAX_FONT_SCALES = { display: 1.3, title: 1.6, section: 1.8 };

export const FontScaleContext = createContext(MAX_FONT_SCALE);

/** The `maxFontSizeMultiplier` for text of the typography `variant`. */
export function useMaxFontScale(variant) {
  return Math.min(useContext(FontScaleContext), HEADING_MAX_FONT_SCALES[variant] ?? Infinity);
}
