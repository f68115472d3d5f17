import { FontScaleContext } from '../../theme/FontScaleContext';

const PINNED_MAX_FONT_SCALE = 1.4;

/** Limits the font scale of a bar or a row's trailing control, which would crowd out the content. */
export function PinnedContent({ children }) {
  return <FontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</FontScaleContext>;
}
