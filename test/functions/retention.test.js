import { DAY_MS } from '../../domain/days.js';
import { createRetentionFeature } from '../../functions/retention/index.js';
import {
  createComment,
  createProject,
  createTask,
  createUser,
  readRow,
} from '../support/fixtures.js';

const { purgeTasks } = createRetentionFeature({}).jobs;

async function createTrashedTask(ageInDays) {
  const user = await createUser();
  const task = await createTask(await createProject(user), {
    deletedAt: Date.now() - ageInDays * DAY_MS,
  });
  const comment = await createComment(task, user);
  return { taskPath: `tasks/${task.id}`, commentPath: `tasks/${task.id}/comments/${comment.id}` };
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
