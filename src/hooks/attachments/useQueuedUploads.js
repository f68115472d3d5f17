import { createStore, useStore } from 'zustand';

import { useEngine } from '../data/useEngine';

// Signed out and on a client link, the engine has no upload queue.
const EMPTY_STORE = createStore(() => ({ uploads: [] }));

/** The files on this device that have not reached the server. */
export function useQueuedUploads() {
  const { uploads } = useEngine();
  return useStore(uploads?.store ?? EMPTY_STORE, (state) => state.uploads);
}
