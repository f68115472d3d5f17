import { use } from 'react';

import { DataContext } from './contexts';

/** `{ userId, email }`. Both are null when signed out, and on a client link, where `isClient`. */
export function useAccount() {
  return use(DataContext).account;
}
