import { createPersistedStore } from './createPersistedStore';

export const useReportStore = createPersistedStore('reports', (set) => ({
  unit: 'week',
  projectId: null,
  setUnit: (unit) => set({ unit }),
  setProjectId: (projectId) => set({ projectId }),
}));
