import { parseStoredJson } from './accountStorage';

/** The `projectId` of a value that draws on every project, and goes when any of them does. */
export const ALL_PROJECTS = '_all';

const getPrefix = (projectId) => `local/${projectId ?? '_account'}/`;

/** JSON values that never sync, such as drafts. Those with a `projectId` go when it does. */
export function createLocalValues(storage) {
  return {
    get: async (key, { projectId } = {}) =>
      parseStoredJson(await storage.get(getPrefix(projectId) + key)),
    set: (key, value, { projectId } = {}) =>
      storage.setMany([[getPrefix(projectId) + key, JSON.stringify(value)]]),
    remove: (key, { projectId } = {}) => storage.removeMany([getPrefix(projectId) + key]),
    removeProject: (projectId) =>
      Promise.all([projectId, ALL_PROJECTS].map((id) => storage.removePrefix(getPrefix(id)))),
  };
}
