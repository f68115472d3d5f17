import { use } from 'react';

import { DataContext } from './contexts';

export function useEngine() {
  return use(DataContext).engine;
}
