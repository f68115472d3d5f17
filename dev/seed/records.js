// Writes documents straight to the emulators, for the demo data, the tests and the benchmark.
import '../emulatorEnvironment.js';

import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { DAY_MS } from '../../domain/days.js';
import { buildProject, buildProjectMember } from '../../domain/projects.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { buildTask } from '../../domain/tasks/buildTask.js';
import { buildOwnTeam, buildUser } from '../../domain/users.js';
import { copyTeamPlan } from '../../functions/account/copyTeamPlan.js';
import { db, readRow, stampFields } from '../../functions/core/database.js';
import { TEST_PASSWORD } from './logins.js';

const BATCH_SIZE = 500;

let lastPosition = 0;

/** A row whose `updatedAt` is a Date keeps it, so that it does not count as a recent change. */
function toDocument(row) {
  return row.updatedAt instanceof Date
    ? { ...stampFields(row), updatedAt: row.updatedAt }
    : stampFields(row);
}

async function writeRows(collectionPath, rows) {
  for (const chunk of splitIntoChunks(rows, BATCH_SIZE)) {
    const batch = db.batch();
    for (const row of chunk) {
      batch.set(db.collection(collectionPath).doc(row.id), toDocument(row));
    }
    await batch.commit();
  }
}

/** Creates a login, its user document and its own team. Returns the user row with `password`. */
export async function createUser({
  password = TEST_PASSWORD,
  emailVerified = true,
  ...fields
} = {}) {
  const id = randomUUID();
  const now = Date.now();
  const defaults = {
    id,
    email: `${id}@example.com`,
    displayName: 'Test User',
    timezone: 'UTC',
    weekStart: 1,
    region: 'GB',
    uses24HourClock: true,
  };
  const user = { ...buildUser(defaults, now), ...fields };

  const { email, displayName } = user;
  await getAuth().createUser({ uid: id, email, displayName, password, emailVerified });
  await writeRows('users', [user]);
  await writeRows('teams', [buildOwnTeam(user, now)]);
  return { ...user, password };
}

/** Adds `users` to the team of `owner`, in order of seniority. Returns the team row. */
export async function addTeamMembers(owner, users) {
  const team = await db.runTransaction(async (transaction) => {
    const row = await readRow(`teams/${owner.teamId}`, transaction);
    const newUsers = users.filter(({ id }) => !row.memberIds.includes(id));
    for (const { id, email, displayName } of newUsers) {
      const joinedAt = Date.now() + row.memberIds.length;
      row.members[id] = { role: 'member', email, displayName, joinedAt };
      row.memberIds.push(id);
    }
    if (newUsers.length > 0) transaction.set(db.doc(`teams/${row.id}`), stampFields(row));
    return row;
  });
  await copyTeamPlan(team.id);
  return team;
}

/** Puts `user`, their team and its projects on Pro. A past `proExpiresAt` makes it lapsed. */
export async function makePro(user, { proExpiresAt = Date.now() + 30 * DAY_MS } = {}) {
  const planFields = stampFields({ plan: 'pro', proExpiresAt });
  await db.doc(`users/${user.id}`).update(planFields);
  await db.doc(`teams/${user.teamId}`).update(planFields);
  await copyTeamPlan(user.teamId);
}

/** Creates a project in the team of `owner`. `editors` and `viewers` join both. */
export async function createProject(owner, { editors = [], viewers = [], ...fields } = {}) {
  const team = await addTeamMembers(owner, [...editors, ...viewers]);
  const members = Object.fromEntries([
    [owner.id, buildProjectMember(owner, 'owner')],
    ...editors.map((user) => [user.id, buildProjectMember(user, 'editor')]),
    ...viewers.map((user) => [user.id, buildProjectMember(user, 'viewer')]),
  ]);
  const memberIds = Object.keys(members);
  const visibility = memberIds.length > 1 ? 'shared' : 'private';
  const projectFields = { id: randomUUID(), name: 'Launch', visibility, ...fields };
  const project = {
    ...buildProject(projectFields, { owner, team, now: Date.now() }),
    members,
    memberIds,
    ...fields,
  };
  await writeRows('projects', [project]);
  return project;
}

/** Each item of `fieldsList` overrides fields of a stored task. Positions follow creation order. */
export async function createTasks(project, fieldsList) {
  const tasks = fieldsList.map(({ tags = [], checklist = {}, ...fields }) => {
    const { createdBy: actorId = project.ownerId, createdAt: now = Date.now() } = fields;
    lastPosition += 1024;
    const defaults = { id: randomUUID(), title: 'Test task', position: lastPosition };
    const task = buildTask({ ...defaults, ...fields }, { project, actorId, now });
    return { ...task, ...fields, tags, checklist };
  });
  await writeRows('tasks', tasks);
  return tasks;
}

export async function createTask(project, fields = {}) {
  const [task] = await createTasks(project, [fields]);
  return task;
}

export async function createComment(task, author, fields = {}) {
  const comment = {
    id: randomUUID(),
    taskId: task.id,
    projectId: task.projectId,
    authorId: author.id,
    body: 'Test comment',
    mentionIds: [],
    createdAt: Date.now(),
    editedAt: null,
    deletedAt: null,
    version: 1,
    updatedBy: author.id,
    updatedFrom: null,
    appliedSequences: {},
    ...fields,
  };
  await writeRows(`tasks/${task.id}/comments`, [comment]);
  return comment;
}
