import { DAY_MS } from '../../domain/days';
import { createSimulation } from '../../test/support/sync/createSimulation';

let simulation, server, anaDevice, ana, ben;

beforeEach(async () => {
  simulation = createSimulation();
  server = simulation.server;
  server.addTasks('alpha', ['brief', 'budget']);
  anaDevice = simulation.addDevice('ana');
  ana = await anaDevice.openTab();
  ben = await simulation.addDevice('ben').openTab();
  await simulation.settle();
});

async function setAnaOnline(isOnline) {
  anaDevice.network.isOnline = isOnline;
  ana.retry();
  await simulation.settle();
}

async function updateTask(engine, ...parameters) {
  engine.update('task', ...parameters);
  await simulation.settle();
}

test('an edit shows at once, and is unsaved until storage has it', async () => {
  ana.update('task', 'brief', { title: 'Write the brief' });

  expect(ana.getRow('task', 'brief').title).toBe('Write the brief');
  expect(ana.status.getState().unsavedCount).toBe(1);
});

test('an edit that storage refuses is not sent', async () => {
  anaDevice.disk.capacity = 10;
  await updateTask(ana, 'brief', { title: 'Write the brief' });

  expect(anaDevice.network.sentChanges).toEqual([]);
  expect(ana.status.getState()).toMatchObject({ unsavedCount: 1, hasStorageError: true });
});

test('an edit that storage refused is saved and sent once there is space', async () => {
  anaDevice.disk.capacity = 10;
  await updateTask(ana, 'brief', { title: 'Write the brief' });
  anaDevice.disk.capacity = undefined;
  await simulation.settle();

  expect(server.getRow('task', 'brief').title).toBe('Write the brief');
});

test('a change holds only the fields that differ', async () => {
  await updateTask(ana, 'brief', { title: 'brief', quadrant: 1 });

  expect(anaDevice.network.sentChanges.map(({ payload }) => payload)).toEqual([{ quadrant: 1 }]);
});

test('an update with no difference sends nothing', async () => {
  await updateTask(ana, 'brief', { title: 'brief', dueDay: null });

  expect(anaDevice.network.sentChanges).toEqual([]);
});

test('a change whose reply is lost does not overwrite a later edit', async () => {
  anaDevice.network.nextFault = 'lostReply';
  ana.update('task', 'brief', { title: 'From Ana' });
  await simulation.scheduler.advance(1000, () => server.getRow('task', 'brief').version === 2);
  await setAnaOnline(false);
  await updateTask(ben, 'brief', { title: 'From Ben' });
  await setAnaOnline(true);

  expect(anaDevice.network.sentChanges).toHaveLength(2);
  expect(server.getRow('task', 'brief')).toMatchObject({ title: 'From Ben', version: 3 });
  expect(ana.getRow('task', 'brief').title).toBe('From Ben');
});

test('an offline rename merges with a completion, and reports the merge', async () => {
  await setAnaOnline(false);
  await updateTask(ana, 'brief', { title: 'Renamed' });
  await updateTask(ben, 'brief', { status: 'done' });
  await setAnaOnline(true);

  expect(server.getRow('task', 'brief')).toMatchObject({ title: 'Renamed', status: 'done' });
  expect(ana.status.getState().mergedIds).toEqual(['brief']);
});

test('edits from one device report no merge', async () => {
  await setAnaOnline(false);
  await updateTask(ana, 'brief', { title: 'First' });
  await updateTask(ana, 'brief', { title: 'Second' });
  await setAnaOnline(true);

  expect(server.getRow('task', 'brief').title).toBe('Second');
  expect(ana.status.getState().mergedIds).toEqual([]);
});

test('notes that a concurrent write replaces are kept', async () => {
  await setAnaOnline(false);
  await updateTask(ana, 'brief', { notes: 'From Ana' }, { baseNotes: '' });
  await updateTask(ben, 'brief', { notes: 'From Ben' }, { baseNotes: '' });
  await setAnaOnline(true);

  expect(server.getRow('task', 'brief').notes).toBe('From Ana');
  expect(server.listRows('replacedNotes').map(({ notes }) => notes)).toEqual(['From Ben']);
});

test('a project and its task created offline survive a restart and sync', async () => {
  await setAnaOnline(false);
  const projectId = ana.create('project', { name: 'Offsite' });
  const taskId = ana.create('task', { projectId, title: 'Book a room' });
  await simulation.settle();
  ana.kill();
  ana = await anaDevice.openTab();
  expect(ana.getRow('task', taskId)).toMatchObject({ projectId, ownerId: 'ana' });

  await setAnaOnline(true);
  expect(server.getRow('task', taskId)).toMatchObject({ projectId, ownerId: 'ana' });
  expect(ana.status.getState().pendingCount).toBe(0);
});

test('an edit takes effect after storage loses the latest sequence number', async () => {
  await updateTask(ana, 'brief', { title: 'First' });
  const earlierCounter = anaDevice.disk.values.get('v1/ana/device');
  await updateTask(ana, 'brief', { title: 'Second' });
  anaDevice.disk.values.set('v1/ana/device', earlierCounter);
  await updateTask(ana, 'brief', { title: 'Third' });

  expect(server.getRow('task', 'brief').title).toBe('Third');
});

test('a backlog that is too large for one request is sent in parts', async () => {
  await setAnaOnline(false);
  for (const letter of 'abcdefghijkl')
    ana.update('task', 'brief', { notes: letter.repeat(20_000) });
  anaDevice.network.maxRequestLength = 50_000;
  await setAnaOnline(true);

  expect(server.getRow('task', 'brief').version).toBe(13);
});

test('a restore that arrives when its task is due for the purge is refused', async () => {
  await updateTask(ana, 'brief', { deleted: true });
  await setAnaOnline(false);
  await updateTask(ana, 'brief', { deleted: false });
  ana.kill();
  await simulation.scheduler.advance(30 * DAY_MS);
  ana = await anaDevice.openTab();
  await setAnaOnline(true);

  expect(ana.status.getState().refused).toMatchObject([{ refusal: { reason: 'not_found' } }]);
});

describe('a refused change', () => {
  beforeEach(async () => {
    await setAnaOnline(false);
    ana.update('task', 'budget', { quadrant: 3 });
    ana.update('task', 'brief', { ownerId: 'stranger', notes: 'Keep this text' });
    ana.update('task', 'brief', { quadrant: 1 });
    anaDevice.network.nextFault = 'lostReply';
    await setAnaOnline(true);
  });

  test('does not block the changes after it', () => {
    expect(server.getRow('task', 'brief').quadrant).toBe(1);
  });

  test('is listed with its reason and text, also after a restart', async () => {
    ana.kill();
    const { refused } = (await anaDevice.openTab()).status.getState();

    expect(refused).toMatchObject([
      { payload: { notes: 'Keep this text' }, refusal: { reason: 'assignee_unavailable' } },
    ]);
  });

  test('leaves the list when discarded', async () => {
    ana.discardRefused(ana.status.getState().refused[0].id);
    await simulation.settle();

    expect(ana.status.getState().refused).toEqual([]);
  });
});

test('a second tab sees offline edits, and sends them after the first tab closes', async () => {
  const secondTab = await anaDevice.openTab();
  await setAnaOnline(false);
  await updateTask(ana, 'brief', { title: 'From the first tab' });
  expect(secondTab.getRow('task', 'brief').title).toBe('From the first tab');

  ana.kill();
  anaDevice.network.isOnline = true;
  await simulation.settle();
  expect(server.getRow('task', 'brief')).toMatchObject({ title: 'From the first tab', version: 2 });
});
