import { DAY_MS } from '../../domain/days.js';
import { omitMembers } from '../../domain/teams/membership.js';
import { stampFields } from '../../functions/core/database.js';
import { deleteMatches } from '../../functions/core/deleteMatches.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { sendNotification } from '../../functions/notifications/sendNotification.js';
import {
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRow,
  readRows,
  waitForRows,
} from '../support/fixtures.js';

const functions = createFunctions({});

let ana, ben, project, task;

beforeEach(async () => {
  [ana, ben] = await Promise.all([createUser(), createUser()]);
  project = await createProject(ana, { editors: [ben] });
  task = await createTask(project);
});

/** Writes each of `updates` to a new document. Returns the events, its creation's included. */
async function recordEvents(path, updates) {
  const reference = db.doc(path);
  const snapshots = [await reference.parent.doc().get(), await reference.get()];
  for (const fields of updates) {
    await reference.update(stampFields({ ...fields, version: snapshots.length }));
    snapshots.push(await reference.get());
  }
  return snapshots.slice(1).map((after, index) => ({ data: { before: snapshots[index], after } }));
}

/** Delivers `events` twice, newest first. The emulator delivers each a third time. */
async function deliverEvents(triggerName, events) {
  for (const event of [...events, ...events].reverse()) await functions[triggerName].run(event);
}

async function readNotificationTypes(user) {
  const rows = await readRows(db.collection('notifications').where('userId', '==', user.id));
  return rows.filter(({ deletedAt }) => !deletedAt).map(({ type }) => type);
}

test('the tests below cover every trigger', () => {
  const names = Object.keys(functions).filter((name) => functions[name].__endpoint.eventTrigger);

  expect(names.sort()).toEqual([
    'notifyOnComment',
    'onTaskWritten',
    'onTeamUpdated',
    'onUserUpdated',
    'retractOnMemberRemoval',
  ]);
});

describe('onTaskWritten', () => {
  const recordTaskEvents = (updates) => recordEvents(`tasks/${task.id}`, updates);

  test('records one revision for each version', async () => {
    await deliverEvents('onTaskWritten', await recordTaskEvents([{ title: 'B' }, { title: 'C' }]));

    const revisions = await readRows(db.collection(`tasks/${task.id}/revisions`));
    expect(revisions.map(({ diff }) => diff.title.to)).toEqual(['B', 'C']);
  });

  test('notifies an assignee once', async () => {
    await deliverEvents('onTaskWritten', await recordTaskEvents([{ ownerId: ben.id }]));

    expect(await readNotificationTypes(ben)).toEqual(['assigned']);
  });

  test('keeps the reminder of the latest deadline', async () => {
    const deadline = Date.now() + 9 * DAY_MS;
    const events = await recordTaskEvents([{ deadline: deadline - DAY_MS }, { deadline }]);
    await deliverEvents('onTaskWritten', events);

    const checks = await readRows(db.collection('reminderChecks').where('taskId', '==', task.id));
    expect(checks.map((check) => check.deadline)).toContain(deadline);
  });

  test('does not queue a channel event again after it was posted', async () => {
    const queue = db.collection('webhookEvents').where('projectId', '==', project.id);
    await db.doc(`webhooks/${project.id}`).set({ projectId: project.id });
    const events = await recordTaskEvents([{ ownerId: ben.id }]);
    await deliverEvents('onTaskWritten', events);
    expect(await readRows(queue)).toHaveLength(2);

    await deleteMatches(queue);
    await deliverEvents('onTaskWritten', events);
    expect(await readRows(queue)).toEqual([]);
  });
});

describe('notifyOnComment', () => {
  async function deliverMention(updates) {
    const comment = await createComment(task, ana, { mentionIds: [ben.id] });
    const path = `tasks/${task.id}/comments/${comment.id}`;
    await deliverEvents('notifyOnComment', await recordEvents(path, updates));
  }

  test('notifies once of an edited comment', async () => {
    await deliverMention([{ body: 'Edited' }]);

    expect(await readNotificationTypes(ben)).toHaveLength(1);
  });

  test('leaves no notification of a deleted comment', async () => {
    await deliverMention([{ body: '', deletedAt: Date.now() }]);

    const query = db.collection('notifications').where('userId', '==', ben.id);
    const rows = await waitForRows(query, (each) => each.every(({ deletedAt }) => deletedAt));
    expect(JSON.stringify(rows)).not.toContain('Test comment');
  });
});

test('onUserUpdated copies the latest name', async () => {
  const updates = [{ displayName: 'First' }, { displayName: 'Latest' }];
  await deliverEvents('onUserUpdated', await recordEvents(`users/${ben.id}`, updates));

  expect((await readRow(`projects/${project.id}`)).members[ben.id].displayName).toBe('Latest');
});

test('onTeamUpdated copies the latest plan', async () => {
  const proExpiresAt = Date.now() + 9 * DAY_MS;
  const updates = [{ plan: 'pro', proExpiresAt: proExpiresAt - DAY_MS }, { proExpiresAt }];
  await deliverEvents('onTeamUpdated', await recordEvents(`teams/${ana.teamId}`, updates));

  expect(await readRow(`projects/${project.id}`)).toMatchObject({ plan: 'pro', proExpiresAt });
});

describe('retractOnMemberRemoval', () => {
  async function deliverMembershipChanges(updates) {
    const events = await recordEvents(`projects/${project.id}`, updates);
    const notification = { id: task.id, userId: ben.id, type: 'assigned', projectId: project.id };
    await sendNotification(undefined, notification, Date.now());
    await deliverEvents('retractOnMemberRemoval', events);
  }

  test('removes the notifications of a former member', async () => {
    await deliverMembershipChanges([omitMembers(project, [ben.id])]);

    expect(await readNotificationTypes(ben)).toEqual([]);
  });

  test('spares a member who has rejoined', async () => {
    await deliverMembershipChanges([omitMembers(project, [ben.id]), project]);

    expect(await readNotificationTypes(ben)).toEqual(['assigned']);
  });
});
