import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '../theme/tokens';

const NARROW_LAYOUT = { isNarrow: true, isWide: false, hasDetailPane: false };
const PHONE_LAYOUT = { isNarrow: false, isWide: false, hasDetailPane: false };
const WIDE_LAYOUT = { isNarrow: false, isWide: true, hasDetailPane: false };
const DETAIL_PANE_LAYOUT = { isNarrow: false, isWide: true, hasDetailPane: true };

function getLayout() {
  const { width, fontScale } = Dimensions.get('window');
  if (width >= breakpoints.detailPane) return DETAIL_PANE_LAYOUT;
  if (width >= breakpoints.wide) return WIDE_LAYOUT;
  return width / fontScale < breakpoints.narrow ? NARROW_LAYOUT : PHONE_LAYOUT;
}

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns `{ isNarrow, isWide, hasDetailPane }`, and re-renders only when a breakpoint is crossed.
 * `isNarrow` is true on a small phone, and on any phone with a large font scale.
 */
export function useLayout() {
  return useSyncExternalStore(subscribeToDimensions, getLayout);
}
