import { DAY_MS, MINUTE_MS } from '../../domain/days.js';

// Each action takes `{ simulation, device, tab, log }`. Most task edits also add a checklist item
// with a unique id, so the final task shows which edits took effect. A direct write cannot hold
// one, so a scalar edit shows only in the task's version.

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

function renameTask(context) {
  const { simulation, device, tab, log } = context;
  const task = pickTask(context);
  if (!task) return;
  const markerId = simulation.createId();
  tab.update('task', task.id, { title: markerId });
  log.recordEdit({ device, tab, taskId: task.id, markerId, isScalar: true });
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

/** Returns a task of a shared project and the other shared project, or null if there is no task. */
function pickMove({ scheduler, server, projectIds }) {
  const isMovable = (task) => !task.movedTaskId && projectIds.includes(task.projectId);
  const task = scheduler.pickRandom(server.listRows('task').filter(isMovable));
  if (!task) return null;
  return { taskId: task.id, projectId: projectIds.find((id) => id !== task.projectId) };
}

async function moveTask({ simulation, log }) {
  await simulation.server.refresh?.();
  const move = pickMove(simulation);
  if (!move) return;
  const { isMoved } = await simulation.server.moveTask(move.taskId, move.projectId);
  if (isMoved) log.movedTaskIds.push(move.taskId);
}

/** The task moves at once, and its comments when the sweep finishes the move. */
function interruptMove({ simulation, log }) {
  const { scheduler, server } = simulation;
  const move = pickMove(simulation);
  if (!move) return;
  server.startMove(move.taskId, move.projectId);
  scheduler.schedule(() => server.finishMove(move.taskId), MINUTE_MS);
  log.movedTaskIds.push(move.taskId);
}

function changeRole({ simulation: { scheduler, server, projectIds, editorId } }) {
  const role = scheduler.pickRandom(['editor', 'editor', 'viewer', null]);
  return server.setRole(scheduler.pickRandom(projectIds), editorId, role);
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

/** Every device is off, for less or more than a cursor lasts. The server then purges the Trash. */
async function skipWeeks({ simulation, log }) {
  log.devices.flatMap(({ tabs }) => tabs).forEach((tab) => tab.kill());
  await simulation.scheduler.advance(simulation.scheduler.pickRandom([20, 20, 60]) * DAY_MS);
  simulation.server.purgeTasks();
  for (const device of log.devices) {
    for (const index of device.tabs.keys()) device.tabs[index] = await device.openTab();
  }
}

/** Each action as many times as its weight, for a uniform pick. */
const expandWeights = (weights) =>
  weights.flatMap(([action, weight]) => Array(weight).fill(action));

export const REAL_TIME_ACTIONS = expandWeights([
  [editTask, 22],
  [renameTask, 12],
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
]);

export const ALL_ACTIONS = [
  ...REAL_TIME_ACTIONS,
  ...expandWeights([
    [interruptMove, 4],
    [skipWeeks, 2],
  ]),
];
