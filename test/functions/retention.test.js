import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../domain/days.js';
import { BATCH_SIZE, writeMatches } from '../../functions/core/writeMatches.js';
import { createRetentionFeature } from '../../functions/retention/index.js';
import {
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRow,
  readRows,
} from '../support/fixtures.js';

const { purgeDeletedRows, purgeTasks } = createRetentionFeature({}).jobs;

async function createTrashedTask(ageInDays) {
  const user = await createUser();
  const task = await createTask(await createProject(user), {
    deletedAt: Date.now() - ageInDays * DAY_MS,
  });
  const comment = await createComment(task, user);
  return {
    task,
    taskPath: `tasks/${task.id}`,
    commentPath: `tasks/${task.id}/comments/${comment.id}`,
  };
}

/** Returns a query for `count` new saved filters that were deleted 31 days ago. */
async function createExpiredFilters(count) {
  const filters = db.collection('savedFilters');
  const fields = { userId: randomUUID(), deletedAt: Date.now() - 31 * DAY_MS };
  const batch = db.batch();
  for (let index = 0; index < count; index += 1) batch.create(filters.doc(), fields);
  await batch.commit();
  return filters.where('userId', '==', fields.userId);
}

test('a task is purged with its comments after 30 days in the Trash', async () => {
  const { taskPath, commentPath } = await createTrashedTask(31);
  await purgeTasks(Date.now());

  expect(await readRow(taskPath)).toBeUndefined();
  expect(await readRow(commentPath)).toBeUndefined();
});

test('a task is kept after 29 days in the Trash', async () => {
  const { taskPath } = await createTrashedTask(29);
  await purgeTasks(Date.now());

  expect(await readRow(taskPath)).toBeDefined();
});

test('a task whose purge fails does not block the next', async () => {
  const [{ task }, { taskPath }] = await Promise.all([32, 31].map(createTrashedTask));
  const attachment = { taskId: task.id, storageKey: 'locked', deletedAt: Date.now() };
  await db.collection('attachments').add(attachment);
  const fileStore = { remove: () => Promise.reject(new Error('File store is unavailable')) };

  await expect(createRetentionFeature({ fileStore }).jobs.purgeTasks(Date.now())).rejects.toThrow();
  expect(await readRow(taskPath)).toBeUndefined();
});

test('a deleted comment is purged after 30 days', async () => {
  const { commentPath } = await createTrashedTask(0);
  await db.doc(commentPath).update({ deletedAt: Date.now() - 31 * DAY_MS });
  await purgeDeletedRows(Date.now());

  expect(await readRow(commentPath)).toBeUndefined();
});

test('one run purges a backlog of more than one batch', async () => {
  const query = await createExpiredFilters(BATCH_SIZE + 1);
  await purgeDeletedRows(Date.now());

  expect(await readRows(query)).toEqual([]);
});

test('writeMatches leaves the results over maxCount', async () => {
  const query = await createExpiredFilters(5);
  await writeMatches(query, (batch, reference) => batch.delete(reference), { maxCount: 3 });

  expect(await readRows(query)).toHaveLength(2);
});
