import { DAY_MS } from '../../domain/days.js';

// Each action takes `{ simulation, device, tab, log }`. Every task edit also adds a checklist item
// with a unique id, so the final task shows which edits took effect.

const PROJECT_IDS = ['alpha', 'beta'];

function createMarker(simulation) {
  const markerId = simulation.createId();
  return { markerId, checklist: { [markerId]: { text: markerId } } };
}

function pickTask({ simulation, tab }) {
  return simulation.scheduler.pickRandom(tab.getRows('task'));
}

function createTask({ simulation, device, tab, log }) {
  const project = simulation.scheduler.pickRandom(tab.getRows('project'));
  if (!project) return;
  const { markerId, checklist } = createMarker(simulation);
  const taskId = tab.create('task', { projectId: project.id, title: markerId, checklist });
  log.recordEdit({ device, tab, taskId, markerId });
}

function editTask(context) {
  const { simulation, device, tab, log } = context;
  const task = pickTask(context);
  if (!task) return;
  const { markerId, checklist } = createMarker(simulation);
  const fields = simulation.scheduler.pickRandom([
    { title: markerId },
    { notes: markerId },
    { quadrant: 1 + simulation.scheduler.getRandomInteger(4) },
    { status: task.status === 'done' ? 'open' : 'done' },
    { deleted: !task.deletedAt },
  ]);
  tab.update('task', task.id, { ...fields, checklist }, { baseNotes: task.notes });
  log.recordEdit({ device, tab, taskId: task.id, markerId });
}

function addComment(context) {
  const { simulation, device, tab, log } = context;
  const task = pickTask(context);
  if (!task) return;
  const markerId = simulation.createId();
  tab.create('comment', { taskId: task.id, body: markerId });
  log.recordEdit({ device, tab, taskId: task.id, markerId, isComment: true });
}

function createProject({ tab }) {
  tab.create('project', { name: 'Private' });
}

function moveTask({ simulation: { scheduler, server }, log }) {
  const isMovable = (task) => !task.movedTaskId && PROJECT_IDS.includes(task.projectId);
  const task = scheduler.pickRandom(server.listRows('task').filter(isMovable));
  if (!task) return;
  server.moveTask(
    task.id,
    PROJECT_IDS.find((id) => id !== task.projectId)
  );
  log.movedTaskIds.push(task.id);
}

function changeRole({ simulation: { scheduler, server } }) {
  const role = scheduler.pickRandom(['editor', 'editor', 'viewer', null]);
  server.setRole(scheduler.pickRandom(PROJECT_IDS), 'ben', role);
}

function toggleNetwork({ simulation, device }) {
  device.network.isOnline = !device.network.isOnline;
  const isReportedBySystem = simulation.scheduler.getRandom() < 0.5;
  if (isReportedBySystem) device.tabs.forEach((tab) => tab.retry());
}

function injectWriteFault({ simulation, device }) {
  device.network.nextFault = simulation.scheduler.pickRandom([
    'lostReply',
    'lateReply',
    'lateRequest',
  ]);
}

async function restartTab({ device, tab }) {
  tab.kill();
  device.tabs[device.tabs.indexOf(tab)] = await device.openTab();
}

function changeClock({ simulation, device }) {
  device.clockOffset = simulation.scheduler.pickRandom([-90, -1, 0, 1, 90]) * DAY_MS;
}

function changeDiskCapacity({ simulation, device }) {
  device.disk.capacity = simulation.scheduler.pickRandom([undefined, undefined, 3000, 300]);
}

/** Every device is off for two months, after which the server purges the Trash. */
async function skipTwoMonths({ simulation, log }) {
  log.devices.flatMap(({ tabs }) => tabs).forEach((tab) => tab.kill());
  await simulation.scheduler.advance(60 * DAY_MS);
  simulation.server.purgeTasks();
  for (const device of log.devices) {
    for (const index of device.tabs.keys()) device.tabs[index] = await device.openTab();
  }
}

const ACTION_WEIGHTS = [
  [editTask, 30],
  [createTask, 8],
  [addComment, 6],
  [createProject, 1],
  [moveTask, 6],
  [changeRole, 4],
  [toggleNetwork, 8],
  [injectWriteFault, 8],
  [restartTab, 8],
  [changeClock, 2],
  [changeDiskCapacity, 2],
  [skipTwoMonths, 1],
];

/** Each action as many times as its weight, for a uniform pick. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action)
);
