import { useStore } from 'zustand';

import { useEngine } from './useEngine';

export function useSyncStatus(selector) {
  return useStore(useEngine().status, selector);
}
