import { doc, getDocFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';

import {
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  makePro,
  readRow,
} from '../support/fixtures.js';
import { createClientClaims, createRoleFixtures } from '../support/roles.js';
import { isAllowed, openDatabaseAs } from '../support/rulesEnvironment.js';

let users, project, task;

beforeAll(async () => {
  ({ users, project, task } = await createRoleFixtures());
});

const canRead = (claims, path) => isAllowed(getDocFromServer(doc(openDatabaseAs(claims), path)));

async function canUpdate(user, path, fields) {
  const stored = await readRow(path);
  const updatedFrom = `${user.id}_device`;
  const data = {
    version: stored.version + 1,
    updatedAt: serverTimestamp(),
    updatedBy: user.id,
    updatedFrom,
    appliedSequences: { ...stored.appliedSequences, [updatedFrom]: stored.version },
    ...fields,
  };
  return isAllowed(updateDoc(doc(openDatabaseAs({ sub: user.id }), path), data));
}

test.each([
  [
    true,
    { displayName: 'Ana', timezone: 'Europe/Berlin', reminderLeadHours: 48, notifyInvite: false },
  ],
  [false, { plan: 'pro' }],
  [false, { proExpiresAt: 4e12 }],
  [false, { email: 'other@example.com' }],
  [false, { teamId: 'other' }],
  [false, { sessionsValidFrom: 1 }],
  [false, { region: 'US' }],
  [false, { uses24HourClock: false }],
  [false, { reminderLeadHours: 5 }],
])('a user may write to their profile (%s): %j', async (isExpected, fields) => {
  expect(await canUpdate(users.stranger, `users/${users.stranger.id}`, fields)).toBe(isExpected);
});

test.each([
  [true, { name: 'Renamed', quadrantNames: { 1: 'Now' } }],
  [false, { plan: 'free' }],
  [false, { proExpiresAt: 4e12 }],
  [false, { visibility: 'private' }],
  [false, { members: {} }],
  [false, { memberIds: [] }],
  [false, { ownerId: 'other' }],
  [false, { name: 'x'.repeat(81) }],
])('an owner may write to their project (%s): %j', async (isExpected, fields) => {
  expect(await canUpdate(users.owner, `projects/${project.id}`, fields)).toBe(isExpected);
});

test.each([
  [true, { title: 'Renamed' }],
  [false, { version: 99 }],
  [false, { updatedBy: 'other' }],
  [false, { updatedAt: new Date(0) }],
  [false, { updatedFrom: 'other_device', appliedSequences: { other_device: 9 } }],
  [false, { status: 'done' }],
  [false, { completedAt: 1 }],
  [false, { dueDay: '2027-03-10' }],
  [false, { deletedAt: 1 }],
  [false, { tags: ['legal'] }],
])('a creator may write to their task (%s): %j', async (isExpected, fields) => {
  expect(await canUpdate(users.creator, `tasks/${task.id}`, fields)).toBe(isExpected);
});

test.each(['viewer', 'removed'])('a %s cannot write a task that they created', async (role) => {
  const { id } = await createTask(project, { createdBy: users[role].id });

  expect(await canUpdate(users[role], `tasks/${id}`, { title: 'Renamed' })).toBe(false);
});

test('a token from before a revocation reads nothing', async () => {
  const { id } = await createUser({ sessionsValidFrom: 1000 });

  expect(await canRead({ sub: id, auth_time: 999 }, `users/${id}`)).toBe(false);
  expect(await canRead({ sub: id, auth_time: 1000 }, `users/${id}`)).toBe(true);
});

describe('a client', () => {
  test('cannot read a trashed task', async () => {
    const { id } = await createTask(project, { deletedAt: Date.now() });

    expect(await canRead(await createClientClaims(project), `tasks/${id}`)).toBe(false);
  });

  test('cannot read the comments of a trashed task', async () => {
    const trashedTask = await createTask(project, { deletedAt: Date.now() });
    const comment = await createComment(trashedTask, users.editor);
    const claims = await createClientClaims(project);

    expect(await canRead(claims, `tasks/${trashedTask.id}/comments/${comment.id}`)).toBe(false);
  });

  test('cannot read the attachments of a trashed task', async () => {
    const { id: taskId } = await createTask(project, { deletedAt: Date.now() });
    const { path } = await db.collection('attachments').add({ projectId: project.id, taskId });

    expect(await canRead(await createClientClaims(project), path)).toBe(false);
  });

  test('cannot read comments unless the link includes them', async () => {
    const comment = await createComment(task, users.editor);
    const claims = await createClientClaims(project, { includesDiscussion: false });

    expect(await canRead(claims, `tasks/${task.id}/comments/${comment.id}`)).toBe(false);
  });

  test('reads nothing through a revoked link', async () => {
    expect(
      await canRead(await createClientClaims(project, { revokedAt: 1 }), `tasks/${task.id}`)
    ).toBe(false);
  });

  test('cannot read another project of the team', async () => {
    const { id } = await createProject(users.owner);

    expect(await canRead(await createClientClaims(project), `projects/${id}`)).toBe(false);
  });
});

describe('after Pro lapses', () => {
  let owner, lapsedProject, taskPath;

  beforeAll(async () => {
    owner = await createUser();
    await makePro(owner, { proExpiresAt: Date.now() - 1000 });
    lapsedProject = await createProject(owner);
    taskPath = `tasks/${(await createTask(lapsedProject)).id}`;
  });

  test('a member cannot read revisions', async () => {
    expect(await canRead({ sub: owner.id }, `${taskPath}/revisions/1`)).toBe(false);
  });

  test('a client reads nothing', async () => {
    expect(await canRead(await createClientClaims(lapsedProject), taskPath)).toBe(false);
  });
});
