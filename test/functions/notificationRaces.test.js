// Each test runs a removal and its trigger after a notification is built and before it is stored.
import { omitMembers } from '../../domain/teams/membership.js';
import { createIfAbsent } from '../../functions/core/createIfAbsent.js';
import { retractFromNonMembers } from '../../functions/notifications/retractNotifications.js';
import { handleCommentWritten } from '../../functions/notifications/taskEvents.js';
import {
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRows,
} from '../support/fixtures.js';

jest.mock('../../functions/core/createIfAbsent.js', () => ({
  createIfAbsent: jest.fn(
    jest.requireActual('../../functions/core/createIfAbsent.js').createIfAbsent
  ),
}));

const TOMBSTONE = { title: '', body: '', deletedAt: expect.any(Number) };

let ben, project, comment;

beforeEach(async () => {
  const ana = await createUser();
  ben = await createUser();
  project = await createProject(ana, { editors: [ben] });
  // The emulator's own trigger ignores an imported comment.
  const fields = { mentionIds: [ben.id], importId: 'silent' };
  comment = { ...(await createComment(await createTask(project), ana, fields)), importId: null };
});

/** Returns the recipient's notifications after the comment's trigger has raced with `runRemoval`. */
async function notifyDuring(runRemoval) {
  createIfAbsent.mockImplementationOnce(async (path, fields) => {
    await runRemoval();
    return createIfAbsent(path, fields);
  });
  await handleCommentWritten(undefined, { after: comment }, Date.now());
  return readRows(db.collection('notifications').where('userId', '==', ben.id));
}

test('a notification does not outlive a comment that is deleted concurrently', async () => {
  const notifications = await notifyDuring(async () => {
    const fields = { body: '', deletedAt: Date.now() };
    await db.doc(`tasks/${comment.taskId}/comments/${comment.id}`).update(fields);
    const write = { before: comment, after: { ...comment, ...fields } };
    await handleCommentWritten(undefined, write, Date.now());
  });

  expect(notifications).toMatchObject([TOMBSTONE]);
});

test('a notification does not outlive a membership that ends concurrently', async () => {
  const notifications = await notifyDuring(async () => {
    const { members, memberIds } = omitMembers(project, [ben.id]);
    await db.doc(`projects/${project.id}`).update({ members, memberIds });
    await retractFromNonMembers(project.id, [ben.id]);
  });

  expect(notifications).toMatchObject([TOMBSTONE]);
});
