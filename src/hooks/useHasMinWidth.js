import { useState } from 'react';

import { useLayout } from './useLayout';

/**
 * Returns `[hasMinWidth, onLayout]` for a view whose width the sidebar and the detail pane reduce.
 * Until the view is measured, the window's width stands in for it.
 */
export function useHasMinWidth(minWidth) {
  const [hasMinWidth, setHasMinWidth] = useState(useLayout().isWide);

  function handleLayout({ nativeEvent: { layout } }) {
    setHasMinWidth(layout.width >= minWidth);
  }

  return [hasMinWidth, handleLayout];
}
