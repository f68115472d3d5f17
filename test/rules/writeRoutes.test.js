import { randomUUID } from 'node:crypto';

import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { getChangePath } from '../../domain/changes/paths.js';
import { planWrites } from '../../domain/changes/planWrites.js';
import { writeDirectly } from '../../src/services/firebase/writeDirectly.js';
import { callOperation, createProject, createTask, db, readRow } from '../support/fixtures.js';
import { createRoleFixtures } from '../support/roles.js';
import { isAllowed, openDatabaseAs } from '../support/rulesEnvironment.js';

let users, project, database;

beforeAll(async () => {
  ({ users, project } = await createRoleFixtures());
  database = openDatabaseAs({ sub: users.creator.id });
});

// `assignee` names a role, and stands for that user's id in `ownerId`.
const EVERY_FIELD = {
  title: 'x'.repeat(200),
  notes: 'x'.repeat(20_000),
  quadrant: 4,
  position: -1.5,
  assignee: 'editor',
  status: 'done',
  startDate: '2027-03-01',
  dueDay: '2027-03-10',
  urgencyDismissedFor: 1,
  deleted: true,
};

const TABLE = [
  ['every field at its limit', true, EVERY_FIELD],
  ['a title of 100 emoji', true, { title: '🎯'.repeat(100) }],
  ['a deadline at an instant', true, { deadline: 1_800_000_000_000 }],
  ['an empty title', false, { title: ' ' }],
  ['a title that is too long', false, { title: 'x'.repeat(201) }],
  ['notes that are too long', false, { notes: 'x'.repeat(20_001) }],
  ['a fifth quadrant', false, { quadrant: 5 }],
  ['a position that is text', false, { position: '1' }],
  ['an unknown status', false, { status: 'blocked' }],
  ['a malformed start date', false, { startDate: '10/03/2027' }],
  ['an assignee outside the project', false, { assignee: 'removed' }],
  ['another creator', false, { createdBy: 'other' }],
  ['another project', false, { projectId: 'other' }],
  ['a Pro field', false, { blockedBy: ['other'] }],
  ['an unknown field', false, { priority: 1 }],
];

function buildChange(kind, entityId, { assignee, ...payload }) {
  if (assignee) payload.ownerId = users[assignee].id;
  const envelope = { deviceId: 'phone', sequence: 1, baseVersion: 1, createdAt: Date.now() };
  return { ...envelope, entity: 'task', kind, entityId, payload };
}

function buildContext(rows) {
  const read = (_entity, id) => rows.find((row) => row?.id === id);
  return { read, actorId: users.creator.id, now: Date.now() };
}

const ROUTES = {
  // Skips the device's own checks, so that the rules alone decide.
  async direct(change) {
    const path = getChangePath(change);
    const [{ row }] = planWrites(change, buildContext([project, await readRow(path)]));
    const { id: _id, ...fields } = row;
    return isAllowed(setDoc(doc(database, path), { ...fields, updatedAt: serverTimestamp() }));
  },

  async callable(change) {
    const { status } = await callOperation(users.creator, 'changes.apply', { changes: [change] });
    expect(status).toBeLessThan(500);
    return status === 200;
  },
};

const createOwnTask = (parent = project) => createTask(parent, { createdBy: users.creator.id });

describe.each(Object.entries(ROUTES))('the %s route', (_name, sendChange) => {
  test.each(TABLE)('on an update with %s: allowed is %s', async (_title, isExpected, fields) => {
    const { id } = await createOwnTask();

    expect(await sendChange(buildChange('update', id, fields))).toBe(isExpected);
  });

  test.each(TABLE)('on a creation with %s: allowed is %s', async (_title, isExpected, fields) => {
    const payload = { projectId: project.id, title: 'Brief', ...fields };

    expect(await sendChange(buildChange('create', randomUUID(), payload))).toBe(isExpected);
  });

  test('refuses an edit in an archived project', async () => {
    const archived = await createProject(users.owner, { editors: [users.creator], archived: true });
    const { id } = await createOwnTask(archived);

    expect(await sendChange(buildChange('update', id, { title: 'Renamed' }))).toBe(false);
  });

  test('refuses to recreate a purged task', async () => {
    const { id } = await db.collection('retiredIds').add({});

    expect(
      await sendChange(buildChange('create', id, { projectId: project.id, title: 'Brief' }))
    ).toBe(false);
  });
});

test('a change sent by both routes takes effect once', async () => {
  const { id } = await createOwnTask();
  const change = buildChange('update', id, { title: 'Renamed' });
  await writeDirectly(database, change, buildContext([project]));
  expect(await readRow(`tasks/${id}`)).toMatchObject({ title: 'Renamed', version: 2 });

  await ROUTES.callable(change);
  expect((await readRow(`tasks/${id}`)).version).toBe(2);
});

test('the callable limits a completion time from a fast clock to its own', async () => {
  const { id } = await createOwnTask();
  await ROUTES.callable({ ...buildChange('update', id, { status: 'done' }), createdAt: 4e12 });

  expect((await readRow(`tasks/${id}`)).completedAt).toBeLessThanOrEqual(Date.now());
});
