import { parseQuery } from '../../domain/filters/taskQuery.js';
import { createSimulation } from '../support/sync/createSimulation.js';
import STORED_VALUES from './format1/device.json';
import DOCUMENTS from './format1/documents.json';

const UPGRADE_TIME = Date.parse('2027-01-09T09:00Z');
const SERVER_ENTRIES = Object.entries(DOCUMENTS).map(([path, { updatedAt, ...fields }]) => [
  path,
  { ...fields, id: path.split('/').at(-1), updatedAt: Date.parse(updatedAt?.timestamp) },
]);

let simulation, device, engine;

async function connectDevice() {
  device.network.isOnline = true;
  await simulation.settle();
}

beforeEach(async () => {
  simulation = createSimulation();
  await simulation.scheduler.advance(UPGRADE_TIME - simulation.scheduler.getNow());
  simulation.server.restoreRows(SERVER_ENTRIES);
  device = simulation.addDevice('release1-ana');
  device.disk.values = new Map(Object.entries(STORED_VALUES));
  device.network.isOnline = false;
  engine = await device.openTab();
});

test.each([
  ['team', 'teams/release1-ana'],
  ['project', 'projects/release1-launch'],
  ['task', 'tasks/release1-venue'],
  ['task', 'tasks/release1-review'],
  ['task', 'tasks/release1-listing'],
  ['task', 'tasks/release1-stickers'],
  ['comment', 'tasks/release1-brief/comments/'],
  ['attachment', 'attachments/'],
  ['notification', 'notifications/'],
  ['savedFilter', 'savedFilters/'],
  ['integration', 'integrations/'],
])('the stored %s at %s opens whole with no network', (entity, pathPrefix) => {
  const [, row] = SERVER_ENTRIES.find(([path]) => path.startsWith(pathPrefix));

  expect(engine.getRow(entity, row.id)).toMatchObject(row);
});

test('a saved filter keeps every condition', () => {
  const { query } = engine.getRow('savedFilter', 'release1-filter');

  expect(parseQuery(query)).toMatchObject(JSON.parse(query));
});

test('a queued edit shows over the stored task', () => {
  expect(engine.getRow('task', 'release1-brief')).toMatchObject({
    title: 'Write the brief',
    notes: 'Edited offline',
    tags: ['legal', 'press'],
    checklist: { photo: { text: 'Approve the photo', done: true } },
  });
});

test('a refused edit is still listed', () => {
  expect(engine.status.getState().refused).toMatchObject([
    { payload: { notes: 'Ask Kim about parking' }, refusal: { reason: 'assignee_unavailable' } },
  ]);
});

test.each([
  ['comment-draft/release1-brief', 'release1-launch', 'One more thing'],
  ['coachRequest', undefined, 'A second question'],
])('the draft %s opens', async (key, projectId, expectedText) => {
  const text = await simulation.scheduler.runUntilSettled(engine.local.get(key, { projectId }));

  expect(text).toBe(expectedText);
});

test.each([
  ['task', 'release1-brief', { notes: 'Edited offline', version: 3 }],
  ['project', 'release1-offsite', { name: 'Offsite' }],
  ['task', 'release1-room', { title: 'Book a room' }],
  ['comment', 'release1-reply', { body: 'Reading it now' }],
  ['user', 'release1-ana', { weekStart: 0 }],
])('the queued change to %s %s reaches the server', async (entity, id, expectedFields) => {
  await connectDevice();

  const row = simulation.server.listRows(entity).find((each) => each.id === id);
  expect(row).toMatchObject(expectedFields);
});

test('a new edit keeps the stored device id', async () => {
  engine.update('task', 'release1-venue', { quadrant: 1 });
  await connectDevice();

  expect(device.network.sentChanges.at(-1)).toMatchObject({
    entityId: 'release1-venue',
    deviceId: 'release1-id1',
  });
});

test('the stored cursors spare a full fetch', async () => {
  // Only a full fetch finds a row that is older than the cursor.
  const task = { ...simulation.server.getRow('task', 'release1-venue'), id: 'old', updatedAt: 1 };
  simulation.server.restoreRows([['tasks/old', task]]);
  await connectDevice();

  expect(engine.status.getState().isCurrent).toBe(true);
  expect(engine.getRow('task', 'old')).toBeUndefined();
});
