import { createPersistedStore } from './createPersistedStore';

export const useReportStore = createPersistedStore('reports', (set) => ({
  unit: 'week',
  projectId: null,
  trendMetric: 'completed',
  setUnit: (unit) => set({ unit }),
  setProjectId: (projectId) => set({ projectId }),
  setTrendMetric: (trendMetric) => set({ trendMetric }),
}));
