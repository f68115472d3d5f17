import { create } from 'zustand';

const NO_SELECTION = { scope: null, ids: new Set() };

/** The selected task ids. `scope` names the one list that is in selection mode, if any. */
export const useSelectionStore = create((set) => ({
  ...NO_SELECTION,
  start: (scope, ids = []) => set({ scope, ids: new Set(ids) }),
  selectAll: (ids) => set({ ids: new Set(ids) }),
  clear: () => set(NO_SELECTION),
  toggle: (id) =>
    set((state) => {
      const ids = new Set(state.ids);
      if (!ids.delete(id)) ids.add(id);
      return { ids };
    }),
}));

export function useIsSelecting(scope) {
  return useSelectionStore((state) => state.scope === scope);
}

export function useIsSelected(scope, id) {
  return useSelectionStore((state) => state.scope === scope && state.ids.has(id));
}
