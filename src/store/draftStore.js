import { create } from 'zustand';

/** Counts the text fields whose latest typing has not reached the sync engine yet. */
export const useDraftStore = create(() => ({ dirtyCount: 0 }));

/** Counts one field as dirty until the returned function is called. */
export function registerDirtyDraft() {
  const addToCount = (delta) =>
    useDraftStore.setState(({ dirtyCount }) => ({ dirtyCount: dirtyCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
