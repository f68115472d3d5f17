import { parseStoredJson } from './accountStorage';

const getPrefix = (projectId) => `local/${projectId ?? '_account'}/`;

/** JSON values that never sync, such as drafts. Those with a `projectId` go when it does. */
export function createLocalValues(storage) {
  return {
    get: async (key, { projectId } = {}) =>
      parseStoredJson(await storage.get(getPrefix(projectId) + key)),
    set: (key, value, { projectId } = {}) =>
      storage.setMany([[getPrefix(projectId) + key, JSON.stringify(value)]]),
    remove: (key, { projectId } = {}) => storage.removeMany([getPrefix(projectId) + key]),
    removeProject: (projectId) => storage.removePrefix(getPrefix(projectId)),
  };
}
