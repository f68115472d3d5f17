import { createPersistedStore } from './createPersistedStore';

export const useMatrixStore = createPersistedStore('matrix', (set) => ({
  showsCompleted: false,
  myTasksScope: 'assigned',
  ganttScale: 'week',
  toggleShowsCompleted: () => set((state) => ({ showsCompleted: !state.showsCompleted })),
  setGanttScale: (ganttScale) => set({ ganttScale }),
  setMyTasksScope: (myTasksScope) => set({ myTasksScope }),
}));
