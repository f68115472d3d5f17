import { randomUUID } from 'node:crypto';

import { commitChanges } from '../../functions/core/changes.js';
import { clock } from '../../src/services/clock.js';
import { createSender } from '../../src/sync/sender.js';
import {
  createProject,
  createTask,
  createTasks,
  db,
  makePro,
  readRow,
  readRows,
} from '../support/fixtures.js';
import { openEmulatorClient } from '../support/sync/emulatorRemote.js';
import { createUsers } from '../support/teams.js';

const CLIENT_COUNT = 20;

// In process, because the Functions emulator would start a worker for each concurrent request.
const callServer = (user, _operation, { changes }) =>
  commitChanges(changes, { userId: user.id, now: Date.now() });

let users, project, clients;

beforeAll(async () => {
  users = await createUsers(CLIENT_COUNT);
  const [owner, ...editors] = users;
  await makePro(owner);
  project = await createProject(owner, { editors });
  clients = users.map((user) => openEmulatorClient(user, { callServer }));
});

afterAll(() => Promise.all(clients.map((client) => client.close())));

/** Sends one change as client `index` does, through the app's sender. Resolves once it settles. */
function sendUpdate(index, task, payload) {
  const now = Date.now();
  const target = { entity: 'task', entityId: task.id, kind: 'update' };
  const pending = [{ ...target, payload, deviceId: randomUUID(), sequence: 1, createdAt: now }];
  const context = { actorId: users[index].id, now, read: (entity) => ({ task, project })[entity] };

  return new Promise((resolve) => {
    const sender = createSender({
      clock,
      queue: { getPending: () => pending },
      canSend: () => true,
      onFailure() {},
      async sendBatch(batch) {
        resolve(await clients[index].sendChanges(batch, context));
        pending.pop();
      },
    });
    sender.drain();
  });
}

test('20 clients editing different tasks of one project all take effect once', async () => {
  // Even clients edit their own task directly; odd ones edit the owner's through the server.
  const creators = users.map((user, index) => (index % 2 === 0 ? user : users[0]));
  const tasks = await createTasks(
    project,
    creators.map(({ id }) => ({ createdBy: id }))
  );
  await Promise.all(tasks.map((task, index) => sendUpdate(index, task, { title: 'Renamed' })));

  const rows = await readRows(db.collection('tasks').where('projectId', '==', project.id));
  const renamedRows = rows.filter(({ title, version }) => title === 'Renamed' && version === 2);
  expect(renamedRows).toHaveLength(CLIENT_COUNT);
});

test('20 clients editing one task all take effect once', async () => {
  const task = await createTask(project);
  const tags = users.slice(1).map((_, index) => `tag${index}`);
  const payloads = [
    { notes: 'From the creator' },
    ...tags.map((tag) => ({ tags: { [tag]: true } })),
  ];
  await Promise.all(payloads.map((payload, index) => sendUpdate(index, task, payload)));

  expect(await readRow(`tasks/${task.id}`)).toMatchObject({
    notes: 'From the creator',
    tags: expect.arrayContaining(tags),
    version: 1 + CLIENT_COUNT,
  });
});
