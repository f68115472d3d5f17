import { use } from 'react';
import { useStore } from 'zustand';

import { SessionContext } from './contexts';

/** Unlike `useSession`, this never throws, so it is safe outside an error boundary. */
export function useIsSignedIn() {
  return useStore(use(SessionContext).store, ({ status }) => status === 'signedIn');
}
