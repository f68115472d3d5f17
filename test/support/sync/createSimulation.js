import { createDevice } from './createDevice.js';
import { createMemoryRemote } from './memoryRemote.js';
import { createMemoryServer } from './memoryServer.js';
import { createScheduler } from './scheduler.js';

// Longer than the longest retry delay plus a late delivery, several times over.
const SETTLE_DURATION_MS = 120_000;

/**
 * The real sync engine on simulated devices, with a server that has the users 'ana' and 'ben',
 * and the projects 'alpha' and 'beta', which Ana owns and Ben edits.
 */
export function createSimulation(seed = 1) {
  const scheduler = createScheduler(seed);
  const server = createMemoryServer(scheduler.getNow);
  const createRemote = (connection) => createMemoryRemote({ ...connection, server, scheduler });
  let idCount = 0;
  const createId = () => `id${++idCount}`;

  const [ownerId, editorId] = ['ana', 'ben'];
  const projectIds = ['alpha', 'beta'];
  [ownerId, editorId].forEach(server.addUser);
  for (const projectId of projectIds) {
    server.addProject(projectId, ownerId);
    server.setRole(projectId, editorId, 'editor');
  }

  return {
    scheduler,
    server,
    createId,
    ownerId,
    editorId,
    projectIds,
    addDevice: (userId) => createDevice(userId, { scheduler, createId, createRemote }),
    settle: () => scheduler.advance(SETTLE_DURATION_MS),
  };
}
