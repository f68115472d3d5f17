import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '../../domain/days.js';
import { applyServerChange } from '../../functions/core/changes.js';
import {
  scheduleReminderCheck,
  sendDueReminders,
} from '../../functions/notifications/reminders.js';
import { expireNotifications } from '../../functions/notifications/retractNotifications.js';
import { sendNotification } from '../../functions/notifications/sendNotification.js';
import { handleCommentWritten } from '../../functions/notifications/taskEvents.js';
import {
  callOperation,
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRows,
  waitForRows,
} from '../support/fixtures.js';

const queryNotifications = (user) =>
  db.collection('notifications').where('userId', '==', user.id).where('deletedAt', '==', null);
const readTypes = async (user) =>
  (await readRows(queryNotifications(user))).map(({ type }) => type);
const readTokens = (user) => readRows(db.collection('pushTokens').where('userId', '==', user.id));
const waitUntilEmpty = (user) => waitForRows(queryNotifications(user), (rows) => rows.length === 0);

function updateTask(task, user, payload) {
  const change = { entity: 'task', entityId: task.id, kind: 'update', payload };
  return applyServerChange(change, { userId: user.id, now: Date.now() });
}

describe('events', () => {
  let ana, ben, project;
  beforeEach(async () => {
    [ana, ben] = await Promise.all(
      ['Ana', 'Ben'].map((displayName) => createUser({ displayName }))
    );
    project = await createProject(ana, { editors: [ben] });
  });

  test('the delegator is notified of the completion', async () => {
    const task = await createTask(project, { title: 'Book the room', ownerId: ben.id });
    await updateTask(task, ben, { status: 'done' });
    expect(await waitForRows(queryNotifications(ana))).toMatchObject([
      {
        type: 'completed',
        taskId: task.id,
        title: 'Ben completed “Book the room”',
        body: 'Launch',
      },
    ]);
  });

  test('a mentioned member is notified', async () => {
    const task = await createTask(project, { title: 'Book the room' });
    await createComment(task, ana, { body: '@Ben which floor?', mentionIds: [ben.id] });
    expect(await waitForRows(queryNotifications(ben))).toMatchObject([
      { title: 'Ana mentioned you on “Book the room”', body: '@Ben which floor?\nLaunch' },
    ]);
  });

  test('a mentioned non-member is not notified', async () => {
    const stranger = await createUser();
    const comment = await createComment(await createTask(project), ana, {
      mentionIds: [stranger.id],
    });
    await handleCommentWritten(undefined, { after: comment }, Date.now());
    expect(await readTypes(stranger)).toEqual([]);
  });

  test('deleting a comment retracts its notification', async () => {
    const task = await createTask(project);
    const comment = await createComment(task, ben);
    await waitForRows(queryNotifications(ana));
    await db.doc(`tasks/${task.id}/comments/${comment.id}`).update({ deletedAt: Date.now() });
    expect(await waitUntilEmpty(ana)).toEqual([]);
  });

  test('a removed member loses the project’s notifications', async () => {
    await createTask(project, { ownerId: ben.id });
    await waitForRows(queryNotifications(ben));
    const members = { [ana.id]: project.members[ana.id] };
    await db.doc(`projects/${project.id}`).update({ members, memberIds: [ana.id] });
    expect(await waitUntilEmpty(ben)).toEqual([]);
  });
});

describe('reminders', () => {
  let user, project;
  beforeEach(async () => {
    user = await createUser();
    project = await createProject(user);
  });

  const runSweep = () => sendDueReminders(undefined, Date.now());
  const queryChecks = (task) => db.collection('reminderChecks').where('taskId', '==', task.id);

  // Scheduling directly as well as through the trigger also exercises redelivery.
  async function createDueTask(hoursUntilDeadline) {
    const task = await createTask(project, { deadline: Date.now() + hoursUntilDeadline * HOUR_MS });
    await scheduleReminderCheck(undefined, task);
    return task;
  }

  async function editTask(task, payload) {
    await scheduleReminderCheck(task, await updateTask(task, user, payload));
  }

  test('the task trigger defers the first check until 48 hours before the deadline', async () => {
    const task = await createTask(project, { deadline: Date.now() + 10 * DAY_MS });
    expect(await waitForRows(queryChecks(task))).toMatchObject([
      { checkAt: task.deadline - 48 * HOUR_MS },
    ]);
  });

  test.each([
    [24, 23, ['due_soon']],
    [24, 25, []],
    [48, 47, ['due_soon']],
    [1, 2, []],
    [24, -1, ['overdue']],
  ])(
    'a lead of %i hours and a deadline in %i hours give %j',
    async (reminderLeadHours, hours, expected) => {
      await db.doc(`users/${user.id}`).update({ reminderLeadHours });
      await createDueTask(hours);
      await runSweep();
      expect(await readTypes(user)).toEqual(expected);
    }
  );

  test('overlapping sweeps send one reminder', async () => {
    await createDueTask(2);
    await Promise.all([runSweep(), runSweep()]);
    expect(await readTypes(user)).toEqual(['due_soon']);
  });

  test('a new title does not repeat a reminder', async () => {
    const task = await createDueTask(2);
    await runSweep();
    await editTask(task, { title: 'Renamed' });
    await runSweep();
    expect(await readTypes(user)).toEqual(['due_soon']);
  });

  test('a new deadline arms the reminder again', async () => {
    const task = await createDueTask(2);
    await runSweep();
    await editTask(task, { deadline: task.deadline + HOUR_MS });
    await runSweep();
    expect(await readTypes(user)).toEqual(['due_soon', 'due_soon']);
  });

  test.each([
    ['its project is archived', () => db.doc(`projects/${project.id}`).update({ archived: true })],
    ['its project is deleted', () => db.doc(`projects/${project.id}`).delete()],
    [
      'its project is muted',
      () => db.doc(`users/${user.id}`).update({ mutedProjects: { [project.id]: true } }),
    ],
    ['the toggle is off', () => db.doc(`users/${user.id}`).update({ notifyDueSoon: false })],
    ['it is completed', (task) => updateTask(task, user, { status: 'done' })],
    ['it is deleted', (task) => updateTask(task, user, { deleted: true })],
  ])('a task due in two days sends none once %s', async (_name, applyCondition) => {
    const task = await createTask(project, { deadline: Date.now() + 2 * DAY_MS });
    await applyCondition(task);
    await db.doc(`users/${user.id}`).update({ reminderLeadHours: 48 });
    await scheduleReminderCheck(undefined, task);
    await runSweep();
    expect(await readTypes(user)).toEqual([]);
  });
});

describe('delivery', () => {
  let user, token, push, notification;
  beforeEach(async () => {
    user = await createUser();
    token = randomUUID();
    push = { send: jest.fn(async () => ({ invalidTokens: [] })) };
    notification = {
      id: randomUUID(),
      userId: user.id,
      type: 'invite',
      title: 'Title',
      body: 'Body',
    };
    await callOperation(user, 'notifications.registerToken', { token });
  });

  test('a notification sent twice is pushed once', async () => {
    await sendNotification(push, notification, Date.now());
    await sendNotification(push, notification, Date.now());
    expect(push.send.mock.calls).toMatchObject([[[token], { title: 'Title', body: 'Body' }]]);
  });

  test('concurrent assignments are all stored, and pushed as three and a summary', async () => {
    const now = Date.now();
    const sendAssignment = () =>
      sendNotification(push, { ...notification, id: randomUUID(), type: 'assigned' }, now);
    await Promise.all(Array.from({ length: 12 }, sendAssignment));

    const pushedTypes = push.send.mock.calls.map(([, message]) => message.data.type);
    expect(pushedTypes.sort()).toEqual(['assigned', 'assigned', 'assigned', 'summary']);
    expect(await readTypes(user)).toHaveLength(12);
  });

  test('a token that the service rejects is removed', async () => {
    push.send.mockResolvedValue({ invalidTokens: [token] });
    await sendNotification(push, notification, Date.now());
    expect(await readTokens(user)).toEqual([]);
  });

  test('a token belongs to the last account that registered it', async () => {
    await callOperation(await createUser(), 'notifications.registerToken', { token });
    expect(await readTokens(user)).toEqual([]);
  });

  test('a signed-out device unregisters its token', async () => {
    await callOperation(null, 'notifications.unregisterToken', { token, userId: user.id });
    expect(await readTokens(user)).toEqual([]);
  });

  test('a previous account’s unregistration keeps the current registration', async () => {
    await callOperation(null, 'notifications.unregisterToken', { token, userId: 'previous' });
    expect(await readTokens(user)).toMatchObject([{ token }]);
  });

  test('a notification expires after 90 days', async () => {
    await sendNotification(push, notification, Date.now() - 91 * DAY_MS);
    await expireNotifications(Date.now());
    expect(await readTypes(user)).toEqual([]);
  });
});
