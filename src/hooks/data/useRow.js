import { useSyncExternalStore } from 'react';

import { useEngine } from './useEngine';

export function useRow(entity, id) {
  const { view } = useEngine();
  return useSyncExternalStore(view.subscribe, () => view.getRow(entity, id));
}
