import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '../theme/tokens';

const PHONE_LAYOUT = { isWide: false, hasDetailPane: false };
const WIDE_LAYOUT = { isWide: true, hasDetailPane: false };
const DETAIL_PANE_LAYOUT = { isWide: true, hasDetailPane: true };

function getLayout() {
  const { width } = Dimensions.get('window');
  if (width >= breakpoints.detailPane) return DETAIL_PANE_LAYOUT;
  return width >= breakpoints.wide ? WIDE_LAYOUT : PHONE_LAYOUT;
}

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns `{ isWide, hasDetailPane }`, and re-renders only when a breakpoint is crossed. */
export function useLayout() {
  return useSyncExternalStore(subscribeToDimensions, getLayout);
}
