import { createStore } from 'zustand/vanilla';

export function createSyncStatus() {
  return createStore((setState) => ({
    // True until a request fails, so that a normal start shows no offline notice.
    isOnline: true,
    /** The profile and the project list are live. */
    isCurrent: false,
    unsavedCount: 0,
    pendingCount: 0,
    refused: [],
    hasStorageError: false,
    /** Rows fetched so far, by the id of each project whose tasks are not all here yet. */
    loadingProjects: {},
    /** Rows on which an edit from this device met someone else's. */
    mergedIds: [],

    /** A null `rowCount` ends the project's loading state. */
    setProjectProgress: (projectId, rowCount) =>
      setState(({ loadingProjects: { [projectId]: _previous, ...others } }) => ({
        loadingProjects: rowCount === null ? others : { ...others, [projectId]: rowCount },
      })),
    addMergedIds: (ids) =>
      setState((state) =>
        ids.length > 0 ? { mergedIds: [...new Set([...state.mergedIds, ...ids])] } : state
      ),
    dismissMerge: (id) =>
      setState(({ mergedIds }) => ({ mergedIds: mergedIds.filter((other) => other !== id) })),
  }));
}
