import { isOpen, isRestorable } from '../../domain/tasks/states';
import { createSimulation } from '../../test/support/sync/createSimulation';

const WEEKLY = { unit: 'week', interval: 1, from: 'deadline' };
let simulation, ana, ben, taskId;

const listOpenDays = (tasks) => tasks.filter(isOpen).map((task) => task.dueDay);
const listServerTasks = () => simulation.server.listRows('task');

async function setStatus(engine, status) {
  engine.update('task', taskId, { status });
  await simulation.settle();
}

beforeEach(async () => {
  simulation = createSimulation();
  ana = await simulation.addDevice('ana').openTab();
  ben = await simulation.addDevice('ben').openTab();
  await simulation.settle();
  taskId = ana.create('task', {
    projectId: 'alpha',
    title: 'Report',
    dueDay: '2027-01-05',
    repeat: WEEKLY,
  });
  await simulation.settle();
});

test('the next occurrence shows before the server has it', () => {
  ben.update('task', taskId, { status: 'done' });

  expect(listOpenDays(ben.getRows('task'))).toEqual(['2027-01-12']);
});

test('the next occurrence belongs to the creator of the series', async () => {
  await setStatus(ben, 'done');

  expect(listServerTasks().find(isOpen).createdBy).toBe('ana');
});

test('two devices completing one occurrence create one next occurrence', async () => {
  ana.update('task', taskId, { status: 'done' });
  await setStatus(ben, 'done');

  expect(listOpenDays(listServerTasks())).toEqual(['2027-01-12']);
});

test('reopening retracts the next occurrence without putting it in the Trash', async () => {
  await setStatus(ana, 'done');
  await setStatus(ana, 'open');

  expect(listOpenDays(ben.getRows('task'))).toEqual(['2027-01-05']);
  expect(listServerTasks().some((task) => isRestorable(task, simulation.scheduler.getNow()))).toBe(
    false
  );
});

test('completing again brings the next occurrence back', async () => {
  for (const status of ['done', 'open', 'done']) await setStatus(ana, status);

  expect(listOpenDays(ben.getRows('task'))).toEqual(['2027-01-12']);
});

test('reopening keeps a next occurrence that someone has edited', async () => {
  await setStatus(ana, 'done');
  ben.update('task', ben.getRows('task').find(isOpen).id, { notes: 'Started' });
  await simulation.settle();
  await setStatus(ana, 'open');

  expect(listOpenDays(listServerTasks())).toEqual(['2027-01-05', '2027-01-12']);
});
