import { DAY_MS } from '../../domain/days';
import { createSimulation } from '../../test/support/sync/createSimulation';
import { ALL_PROJECTS } from './localValues';

let simulation, server, device, engine;

const createTaskIds = (count) => Array.from({ length: count }, (_, index) => `task${index}`);
const readDiskText = () => [...device.disk.values.values()].join();

async function restartDevice() {
  engine.kill();
  engine = await device.openTab();
  await simulation.settle();
}

beforeEach(async () => {
  simulation = createSimulation();
  server = simulation.server;
  server.addTasks('alpha', createTaskIds(40));
  await simulation.settle();
  device = simulation.addDevice('ben');
  engine = await device.openTab();
  await simulation.settle();
});

test('a start with no network shows the stored copy', async () => {
  device.network.isOnline = false;
  await restartDevice();

  expect(engine.getRows('task')).toHaveLength(40);
  expect(engine.status.getState().isOnline).toBe(false);
});

test('reopening an unchanged account reads no task', async () => {
  device.network.readCount = 0;
  await restartDevice();

  const profileTeamAndProjectCount = 4;
  expect(device.network.readCount).toBe(profileTeamAndProjectCount);
});

test('more changes at once than a listener holds all arrive', async () => {
  server.addTasks('alpha', createTaskIds(1200));
  await simulation.settle();

  expect(engine.getRows('task')).toHaveLength(1200);
});

test('another account on the device sees none of the copy', async () => {
  engine.kill();
  device.network.isOnline = false;

  expect((await device.openTab('ana')).getRows('task')).toEqual([]);
});

test('erasing leaves nothing on the device', async () => {
  device.network.isOnline = false;
  engine.update('task', 'task0', { title: 'Unsent' });
  await simulation.scheduler.runUntilSettled(engine.erase());
  await simulation.settle();

  expect(device.disk.values.size).toBe(0);
});

test('a screen that saves as it closes stores nothing after erasing', async () => {
  await simulation.scheduler.runUntilSettled(engine.erase());
  engine.update('task', 'task0', { title: 'Autosaved' });
  engine.local.set('draft', 'Secret draft');
  await simulation.settle();

  expect(device.disk.values.size).toBe(0);
});

test('a refused edit keeps none of the notes of a lost project', async () => {
  server.setRole('alpha', 'ben', null);
  engine.update('task', 'task0', { notes: 'From Ben' }, { baseNotes: 'Secret notes' });
  await simulation.settle();

  expect(readDiskText()).toContain('From Ben');
  expect(readDiskText()).not.toContain('Secret notes');
});

test('losing access removes the project, its tasks and its drafts', async () => {
  engine.local.set('draft', 'Secret draft', { projectId: 'alpha' });
  engine.local.set('report', 'Counts for alpha', { projectId: ALL_PROJECTS });
  await simulation.settle();
  server.setRole('alpha', 'ben', null);
  await simulation.settle();

  expect(engine.getRows('task')).toEqual([]);
  expect(readDiskText()).not.toMatch(/alpha|task0|Secret draft/);
});

test('regaining access fetches the whole project again', async () => {
  server.setRole('alpha', 'ben', null);
  await simulation.settle();
  server.setRole('alpha', 'ben', 'viewer');
  await simulation.settle();

  expect(engine.getRows('task')).toHaveLength(40);
});

test('a task moved to an unreadable project leaves a device that was off', async () => {
  engine.kill();
  server.setRole('beta', 'ben', null);
  server.moveTask('task0', 'beta');
  await restartDevice();

  expect(engine.getRow('task', 'task0')).toBeUndefined();
});

test('a purged task leaves a device that was off for two months', async () => {
  engine.kill();
  const ana = await simulation.addDevice('ana').openTab();
  await simulation.settle();
  ana.update('task', 'task0', { deleted: true });
  await simulation.scheduler.advance(60 * DAY_MS);
  server.purgeTasks();
  await restartDevice();

  expect(engine.getRows('task')).toHaveLength(39);
});

describe('on a device that connects every 20 days, the comment of a deleted task', () => {
  async function skipTwentyDays() {
    engine.kill();
    await simulation.scheduler.advance(20 * DAY_MS);
    server.purgeTasks();
    await restartDevice();
  }

  beforeEach(async () => {
    engine.create('comment', { taskId: 'task0', body: 'A remark' });
    engine.update('task', 'task0', { deleted: true });
    await simulation.settle();
    await skipTwentyDays();
  });

  test('leaves when the task is purged', async () => {
    await skipTwentyDays();

    expect(engine.getRows('comment')).toEqual([]);
  });

  test('stays when the task is restored in between', async () => {
    engine.kill();
    const ana = await simulation.addDevice('ana').openTab();
    ana.update('task', 'task0', { deleted: false });
    await skipTwentyDays();

    expect(engine.getRows('comment')).toHaveLength(1);
  });
});

test('every stored key carries the format version', () => {
  const prefixes = [...device.disk.values.keys()].map((key) => key.split('/')[0]);

  expect(new Set(prefixes)).toEqual(new Set(['v1']));
});

test('full storage evicts the copy and keeps the edit', async () => {
  device.network.isOnline = false;
  device.disk.capacity = 1000;
  engine.update('task', 'task0', { title: 'Kept' });
  await simulation.settle();
  device.network.isOnline = true;
  await restartDevice();

  expect(server.getRow('task', 'task0').title).toBe('Kept');
  expect(engine.getRows('task')).toHaveLength(40);
});

test('a tab that evicted the copy still removes a lost project after it takes over', async () => {
  const secondTab = await device.openTab();
  device.disk.capacity = 1000;
  secondTab.update('task', 'task0', { title: 'Evicts the copy' });
  await simulation.scheduler.advance(1000, () => secondTab.status.getState().unsavedCount === 0);
  device.disk.capacity = undefined;
  await simulation.settle();
  engine.kill();
  server.setRole('alpha', 'ben', null);
  await simulation.settle();

  expect(readDiskText()).not.toContain('task0');
});

test('a damaged page is fetched again', async () => {
  device.disk.values.set('v1/ben/copy/page/1', '[["task",{"id"');
  await restartDevice();

  expect(engine.getRows('task')).toHaveLength(40);
});

test('a damaged queue entry is listed with what is left of its text', async () => {
  device.disk.values.set('v1/ben/queue/1', '{"payload":{"notes":"Half a sent');
  await restartDevice();

  expect(engine.status.getState().refused[0].payload.notes).toContain('Half a sent');
});

describe('an edit in a project of 2,000 tasks', () => {
  const measureWrites = () => device.disk.writes.map((entries) => entries.flat().join('').length);

  beforeEach(async () => {
    server.addTasks('alpha', createTaskIds(2000));
    await simulation.settle();
    device.disk.writes.length = 0;
  });

  test('is saved by one small write', async () => {
    device.network.isOnline = false;
    engine.update('task', 'task7', { quadrant: 1 });
    await simulation.settle();

    expect(measureWrites()).toHaveLength(1);
    expect(measureWrites()[0]).toBeLessThan(500);
  });

  test('rewrites one page of the copy when it syncs', async () => {
    engine.update('task', 'task7', { quadrant: 1 });
    await simulation.settle();

    const keys = device.disk.writes.flat().map(([key]) => key);
    expect(new Set(keys.filter((key) => key.includes('/page/'))).size).toBe(1);
  });
});
