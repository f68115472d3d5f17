import { randomUUID } from 'node:crypto';

import * as firestore from 'firebase/firestore';

import { createComment, db } from '../support/fixtures.js';
import { createRoleFixtures, EDITORS, MEMBERS, ROLES, SIGNED_IN, TEAM } from '../support/roles.js';
import { isAllowed, openDatabaseAs } from '../support/rulesEnvironment.js';

const READERS = ['client', ...MEMBERS];
// Personal documents in this table belong to the creator.
const SELF = ['creator'];
const OWNER = ['owner'];

const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'authLinks',
  'chatBots',
  'chatLinkCodes',
  'projectDeletions',
  'pushTokens',
  'rateLimits',
  'reminderChecks',
  'retiredIds',
  'subscriptions',
  'taskMoves',
  'taskUnassignments',
  'teamDepartures',
  'webhookEvents',
  'webhookSecrets',
  'webinarRegistrations',
  'webinars',
];

// `listBy` names the fields that a list query filters on. An action that a row omits is allowed
// to nobody; `list` defaults to `get`.
const TABLE = [
  { name: 'users', get: SELF, list: [], update: SELF, fields: { weekStart: 0 } },
  { name: 'teams', listBy: ['memberIds'], get: TEAM, fields: { name: 'New' } },
  {
    name: 'projects',
    listBy: ['memberIds'],
    get: READERS,
    list: MEMBERS,
    update: OWNER,
    fields: { name: 'New' },
  },
  {
    name: 'tasks',
    listBy: ['projectId', 'deletedAt'],
    get: READERS,
    create: EDITORS,
    update: SELF,
    fields: { title: 'New' },
  },
  {
    name: 'comments',
    listBy: ['projectId'],
    get: READERS,
    list: MEMBERS,
    create: EDITORS,
    update: SELF,
    fields: { body: 'New' },
  },
  { name: 'attachments', listBy: ['projectId'], get: READERS, list: MEMBERS },
  { name: 'revisions', get: MEMBERS },
  { name: 'replacedNotes', get: MEMBERS },
  { name: 'invitations', listBy: ['projectId'], get: OWNER },
  { name: 'clientLinks', listBy: ['projectId'], get: OWNER },
  { name: 'webhooks', listBy: ['projectId'], get: OWNER },
  { name: 'notifications', listBy: ['userId'], get: SELF, update: SELF, fields: { readAt: 1 } },
  {
    name: 'savedFilters',
    listBy: ['userId'],
    get: SELF,
    create: SIGNED_IN,
    update: SELF,
    fields: { name: 'New' },
  },
  { name: 'integrations', listBy: ['userId'], get: SELF },
  { name: 'coachRequests', listBy: ['userId'], get: SELF },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({ name, listBy: ['userId'] })),
];

const callers = {};
const paths = {};

beforeAll(async () => {
  const { users, project, task, clientClaims } = await createRoleFixtures();
  const claimsByRole = { signedOut: null, client: clientClaims };
  for (const role of ROLES) {
    const claims = users[role] ? { sub: users[role].id } : claimsByRole[role];
    callers[role] = { userId: claims?.sub ?? 'nobody', database: openDatabaseAs(claims) };
  }

  const userId = users.creator.id;
  const addDocument = async (path, data) => (await db.collection(path).add(data)).path;
  const savedFilter = { userId, name: 'Mine', query: '{}', createdAt: 1, deletedAt: null };
  Object.assign(paths, {
    users: `users/${userId}`,
    teams: `teams/${project.teamId}`,
    projects: `projects/${project.id}`,
    tasks: `tasks/${task.id}`,
    comments: `tasks/${task.id}/comments/${(await createComment(task, users.creator)).id}`,
    revisions: await addDocument(`tasks/${task.id}/revisions`, { diff: {} }),
    replacedNotes: await addDocument(`tasks/${task.id}/replacedNotes`, { notes: 'Old' }),
    savedFilters: await addDocument('savedFilters', savedFilter),
  });
  // A concurrent sweep deletes webhook events, unless their webhook exists and is deferred.
  await db.doc(`webhooks/${project.id}`).set({ createdBy: users.owner.id });
  await db.doc(`webhookSecrets/${project.id}`).set({ nextAttemptAt: Number.MAX_SAFE_INTEGER });
  for (const { name } of TABLE)
    paths[name] ??= await addDocument(name, { userId, projectId: project.id, taskId: task.id });
});

function stampAs(userId, data, previous = {}) {
  const updatedFrom = `${userId}_device`;
  return {
    ...data,
    version: (previous.version ?? 0) + 1,
    updatedAt: firestore.serverTimestamp(),
    updatedBy: userId,
    updatedFrom,
    appliedSequences: { ...previous.appliedSequences, [updatedFrom]: 1 },
  };
}

// Each write is valid for its caller, so only the caller's role decides the outcome.
const ACTIONS = {
  get: ({ reference }) => isAllowed(firestore.getDocFromServer(reference)),

  async list({ reference, stored, userId }, { listBy = [] }) {
    const filters = listBy.map((field) =>
      field === 'memberIds'
        ? firestore.where(field, 'array-contains', userId)
        : firestore.where(field, '==', stored[field])
    );
    const request = firestore.getDocsFromServer(firestore.query(reference.parent, ...filters));
    return (await isAllowed(request)) && (await request).docs.some(({ id }) => id === reference.id);
  },

  create({ reference, stored, userId }) {
    const ownerFields = ['createdBy', 'authorId', 'userId'].filter((field) => field in stored);
    const data = { ...stored, ...Object.fromEntries(ownerFields.map((field) => [field, userId])) };
    return isAllowed(
      firestore.setDoc(firestore.doc(reference.parent, randomUUID()), stampAs(userId, data))
    );
  },

  update: ({ reference, stored, userId }, { fields }) =>
    isAllowed(firestore.updateDoc(reference, stampAs(userId, fields, stored))),

  delete: ({ reference }) => isAllowed(firestore.deleteDoc(reference)),
};

async function listAllowedRoles(row, action) {
  const allowedRoles = [];
  for (const role of ROLES) {
    const { database, userId } = callers[role];
    const reference = firestore.doc(database, paths[row.name]);
    const stored = (await db.doc(paths[row.name]).get()).data();
    if (await ACTIONS[action]({ reference, stored, userId }, row)) allowedRoles.push(role);
  }
  return allowedRoles;
}

describe.each(TABLE)('$name', (row) => {
  test.each(Object.keys(ACTIONS))('%s', async (action) => {
    const expectedRoles = { list: row.get, ...row }[action] ?? [];

    expect(await listAllowedRoles(row, action)).toEqual(expectedRoles);
  });
});
