import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '../theme/tokens';

const PHONE_LAYOUT = { hasLargeText: false, isNarrow: false, isWide: false, hasDetailPane: false };
const NARROW_LAYOUT = { ...PHONE_LAYOUT, isNarrow: true };
const LARGE_TEXT_LAYOUT = { ...NARROW_LAYOUT, hasLargeText: true };
const WIDE_LAYOUT = { ...PHONE_LAYOUT, isWide: true };
const DETAIL_PANE_LAYOUT = { ...WIDE_LAYOUT, hasDetailPane: true };

function getLayout() {
  const { width, fontScale } = Dimensions.get('window');
  if (width >= breakpoints.detailPane) return DETAIL_PANE_LAYOUT;
  if (width >= breakpoints.wide) return WIDE_LAYOUT;
  if (width / fontScale < breakpoints.largeText) return LARGE_TEXT_LAYOUT;
  return width / fontScale < breakpoints.narrow ? NARROW_LAYOUT : PHONE_LAYOUT;
}

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns the layout's flags, and re-renders only when a breakpoint is crossed.
 * `isNarrow` is true on a small phone, and on any phone with an increased font scale.
 * `hasLargeText` is true once the font scale leaves no room for two columns of text.
 */
export function useLayout() {
  return useSyncExternalStore(subscribeToDimensions, getLayout);
}
