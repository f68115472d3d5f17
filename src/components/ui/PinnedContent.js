import { use } from 'react';

import { FontScaleContext } from '../../theme/FontScaleContext';

const PINNED_MAX_FONT_SCALE = 1.4;

/** Limits the font scale of a bar or a row's trailing control, which would crowd out the content. */
export function PinnedContent({ children }) {
  const maxFontScale = Math.min(use(FontScaleContext), PINNED_MAX_FONT_SCALE);
  return <FontScaleContext value={maxFontScale}>{children}</FontScaleContext>;
}
