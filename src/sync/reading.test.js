import { createSimulation } from '../../test/support/sync/createSimulation';

const TASK_IDS = Array.from({ length: 2000 }, (_, index) => `task${index}`);
// The profile, the team and two projects, which each connection fetches whole.
const CONNECTION_READ_COUNT = 4;

let simulation, server, device, engine;

async function openDevice() {
  engine = await device.openTab();
  await simulation.settle();
}

const listWrittenPages = () => device.disk.writes.flat().filter(([key]) => key.includes('/page/'));

beforeEach(async () => {
  simulation = createSimulation();
  server = simulation.server;
  server.addTasks('alpha', TASK_IDS);
  await simulation.settle();
  device = simulation.addDevice('ben');
  await openDevice();
  device.network.readCount = 0;
  device.disk.writes.length = 0;
});

test('a teammate’s change among 2,000 tasks reads one document and writes one page', async () => {
  server.addTasks('alpha', ['added']);
  await simulation.settle();

  expect(device.network.readCount).toBe(1);
  expect(listWrittenPages()).toHaveLength(1);
});

test('reopening reads only the task that changed meanwhile', async () => {
  engine.kill();
  server.addTasks('alpha', ['added']);
  await openDevice();

  expect(device.network.readCount).toBe(CONNECTION_READ_COUNT + 1);
});

test('reopening an unchanged account rewrites no page', async () => {
  engine.kill();
  await openDevice();

  expect(listWrittenPages()).toEqual([]);
});

test('a write that commits after one with a later updatedAt is still read', async () => {
  server.addTasks('alpha', ['first']);
  await simulation.settle();
  engine.kill();
  const first = server.getRow('task', 'first');
  server.restoreRows([['tasks/slow', { ...first, id: 'slow', updatedAt: first.updatedAt - 5000 }]]);
  await openDevice();

  expect(engine.getRow('task', 'slow')).toBeDefined();
});

test('a restart just after a cursor is stored loses none of the rows before it', async () => {
  const readCursor = () =>
    JSON.parse(device.disk.values.get('v1/ben/copy/manifest')).cursors['task/alpha'];
  const previousCursor = readCursor();
  engine.kill();
  server.addTasks('alpha', ['added']);
  await simulation.settle();
  engine = await device.openTab();
  await simulation.scheduler.advance(10_000, () => readCursor() > previousCursor);
  engine.kill();
  await openDevice();

  expect(engine.getRow('task', 'added')).toBeDefined();
});
