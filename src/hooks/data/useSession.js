import { use } from 'react';
import { useStore } from 'zustand';

import { SessionContext } from './contexts';

export function useSession() {
  const session = use(SessionContext);
  const { status, isExpired, error } = useStore(session.store);
  // The device's storage could not be opened: the error boundary says so.
  if (error) throw error;
  return { status, isExpired, ...session.actions };
}
