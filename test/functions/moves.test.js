import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '../../domain/days.js';
import { PLAN_LIMITS } from '../../domain/limits.js';
import { getMoveTombstoneId } from '../../domain/tasks/moveTombstone.js';
import { createMovesFeature } from '../../functions/moves/index.js';
import { startMove } from '../../functions/moves/startMove.js';
import {
  callOperation,
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRow,
  readRows,
} from '../support/fixtures.js';

const FILE_BYTES = 10;

let mover;
let colleague;
let source;
let target;

beforeAll(async () => {
  [mover, colleague] = await Promise.all([createUser(), createUser()]);
  source = await createProject(colleague, { editors: [mover] });
  target = await createProject(mover, { name: 'Personal' });
});

beforeEach(() => setUsedBytes(target, 0));

const setUsedBytes = ({ teamId }, storageUsedBytes) =>
  db.doc(`teams/${teamId}`).update({ storageUsedBytes });
const readUsedBytes = async ({ teamId }) => (await readRow(`teams/${teamId}`)).storageUsedBytes;
const readProjectId = async (path) => (await readRow(path)).projectId;
const moveTask = (user, task, project) =>
  callOperation(user, 'tasks.move', { taskId: task.id, projectId: project.id });

async function createDiscussedTask() {
  const task = await createTask(source, { title: 'Plan' });
  const comment = await createComment(task, colleague, { body: 'Looks good' });
  const attachmentId = randomUUID();
  await callOperation(colleague, 'attachments.reserve', {
    attachmentId,
    taskId: task.id,
    fileName: 'plan.txt',
    mimeType: 'text/plain',
    sizeBytes: FILE_BYTES,
  });
  const childPaths = [`tasks/${task.id}/comments/${comment.id}`, `attachments/${attachmentId}`];
  return {
    task,
    childPaths,
    readChildProjectIds: () => Promise.all(childPaths.map(readProjectId)),
  };
}

test('comments and attachments follow the task', async () => {
  const { task, readChildProjectIds } = await createDiscussedTask();
  expect(await moveTask(mover, task, target)).toMatchObject({ status: 200 });
  expect(await readProjectId(`tasks/${task.id}`)).toBe(target.id);
  expect(await readChildProjectIds()).toEqual([target.id, target.id]);
});

test('the storage count passes to the new team once, even if the call is repeated', async () => {
  const { task } = await createDiscussedTask();
  const sourceBytes = await readUsedBytes(source);
  await moveTask(mover, task, target);
  await moveTask(mover, task, target);
  expect(await readUsedBytes(source)).toBe(sourceBytes - FILE_BYTES);
  expect(await readUsedBytes(target)).toBe(FILE_BYTES);
});

test('the old project keeps a tombstone without the task’s text', async () => {
  const task = await createTask(source, { title: 'Secret' });
  await moveTask(mover, task, target);
  const [tombstone] = await readRows(db.collection('tasks').where('movedTaskId', '==', task.id));
  expect(tombstone).toMatchObject({ projectId: source.id, version: task.version });
  expect(tombstone).not.toHaveProperty('title');
});

test('an owner who is not in the new project loses the task', async () => {
  const task = await createTask(source, { title: 'Plan', ownerId: colleague.id });
  await moveTask(mover, task, target);
  expect((await readRow(`tasks/${task.id}`)).ownerId).toBe(mover.id);
});

test('the sweep finishes an interrupted move', async () => {
  const { task, readChildProjectIds } = await createDiscussedTask();
  const caller = { userId: mover.id, now: Date.now() - HOUR_MS };
  await startMove({ taskId: task.id, projectId: target.id }, caller);

  await createMovesFeature().jobs.finishInterruptedMoves(Date.now());
  expect(await readChildProjectIds()).toEqual([target.id, target.id]);
  expect(await readRow(`taskMoves/${task.id}`)).toBeUndefined();
});

test('comments and attachments are rewritten when an interrupted move is reversed', async () => {
  const { task, childPaths } = await createDiscussedTask();
  await startMove({ taskId: task.id, projectId: target.id }, { userId: mover.id, now: Date.now() });
  await moveTask(mover, task, source);

  const tombstone = await readRow(`tasks/${getMoveTombstoneId(task.id, source.id)}`);
  const [comment, attachment] = await Promise.all(childPaths.map((path) => readRow(path)));
  expect(comment.updatedAt).toBeGreaterThan(tombstone.updatedAt);
  expect(attachment.updatedAt).toBeGreaterThan(tombstone.updatedAt);
});

test('a move is refused if the files do not fit the new team’s storage', async () => {
  const { task } = await createDiscussedTask();
  await setUsedBytes(target, PLAN_LIMITS.free.storageBytes);
  expect(await moveTask(mover, task, target)).toMatchObject({ reason: 'storage_full' });
  expect(await readProjectId(`tasks/${task.id}`)).toBe(source.id);
});

test('a move needs the right to edit both projects', async () => {
  const viewed = await createProject(colleague, { viewers: [mover] });
  const viewedTask = await createTask(viewed, { title: 'Viewed' });
  const editableTask = await createTask(source, { title: 'Editable' });
  expect(await moveTask(mover, viewedTask, target)).toMatchObject({ status: 403 });
  expect(await moveTask(mover, editableTask, viewed)).toMatchObject({ status: 403 });
  expect(await moveTask(colleague, editableTask, target)).toMatchObject({ status: 403 });
});
