import {
  callOperation,
  createProject,
  createTask,
  createTasks,
  createUser,
  db,
  makePro,
  readRow,
} from '../support/fixtures.js';

let owner;
let viewer;
let project;

beforeAll(async () => {
  [owner, viewer] = await Promise.all([createUser(), createUser()]);
  project = await createProject(owner, { viewers: [viewer] });
  await makePro(owner);
});

const createThreeTasks = (parent = project) =>
  createTasks(
    parent,
    ['Design', 'Build', 'Ship'].map((title) => ({ title }))
  );
const addBlocker = (task, blocker, user = owner) =>
  callOperation(user, 'gantt.addBlocker', { taskId: task.id, blockerId: blocker.id });
const readBlockerIds = async (task) => (await readRow(`tasks/${task.id}`)).blockedBy;

test('a link can be added and removed', async () => {
  const [design, build] = await createThreeTasks();
  await addBlocker(build, design);
  expect(await readBlockerIds(build)).toEqual([design.id]);

  await callOperation(owner, 'gantt.removeBlocker', { taskId: build.id, blockerId: design.id });
  expect(await readBlockerIds(build)).toEqual([]);
});

test('a cycle is refused, even through a task in the Trash', async () => {
  const [design, build, ship] = await createThreeTasks();
  await addBlocker(build, design);
  await addBlocker(ship, build);
  await db.doc(`tasks/${build.id}`).update({ deletedAt: Date.now() });
  expect(await addBlocker(design, ship)).toMatchObject({ reason: 'dependency_cycle' });
});

test('a task of another project cannot be a blocker', async () => {
  const [design] = await createThreeTasks();
  const outsider = await createTask(await createProject(viewer), { title: 'Private' });
  expect(await addBlocker(design, outsider)).toMatchObject({ reason: 'blocker_unavailable' });
});

test('a viewer cannot add a link', async () => {
  const [design, build] = await createThreeTasks();
  expect(await addBlocker(build, design, viewer)).toMatchObject({ status: 403 });
});

test('a free team cannot add a link', async () => {
  const [design, build] = await createThreeTasks(await createProject(viewer));
  expect(await addBlocker(build, design, viewer)).toMatchObject({ reason: 'pro_required' });
});
