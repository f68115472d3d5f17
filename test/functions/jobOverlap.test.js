import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/days.js';
import { reserveUpload } from '../../functions/attachments/uploads.js';
import { runAll } from '../../functions/core/runAll.js';
import { createServer } from '../../functions/createFunctions.js';
import { startMove } from '../../functions/moves/startMove.js';
import { scheduleReminderCheck } from '../../functions/notifications/reminders.js';
import {
  createComment,
  createProject,
  createTask,
  createUser,
  db,
  readRow,
  readRows,
} from '../support/fixtures.js';

const LONG_AGO = Date.now() - 100 * DAY_MS;

// In memory: these tests resolve no name and open no connection.
const webhookNetwork = {
  resolveHost: async () => ['93.184.215.14'],
  sendRequest: jest.fn(async () => ({ status: 200 })),
};
const fileStore = { remove: async () => {} };
const { jobs, sweep } = createServer({
  config: { appUrl: 'https://app.test' },
  fileStore,
  webhookNetwork,
});

const addDocument = async (name, fields) => (await db.collection(name).add(fields)).path;
const expectRow = async (path, fields) => expect(await readRow(path)).toMatchObject(fields);
const expectMissing = async (path) => expect(await readRow(path)).toBeUndefined();

async function createFixtures() {
  const user = await createUser();
  const project = await createProject(user, { visibility: 'shared' });
  return { user, project, task: await createTask(project, { importId: 'silent' }) };
}

async function reserveBytes({ user, task }, sizeBytes, now) {
  const file = { fileName: 'draft.txt', mimeType: 'text/plain', sizeBytes };
  const request = { ...file, attachmentId: randomUUID(), taskId: task.id };
  await reserveUpload(request, { userId: user.id, now, fileStore });
}

async function setUpPurge(collectionName, field) {
  const expiredPath = await addDocument(collectionName, { [field]: LONG_AGO });
  const currentFields = { [field]: Date.now() + HOUR_MS };
  const currentPath = await addDocument(collectionName, currentFields);
  return () => Promise.all([expectMissing(expiredPath), expectRow(currentPath, currentFields)]);
}

async function setUpUnassignment(collectionName) {
  const { user, project } = await createFixtures();
  const task = await createTask(project, { ownerId: 'former' });
  const members = { userIds: ['former'], memberId: 'former', actorId: user.id };
  const projects = { projectId: project.id, projectIds: [project.id], ownedProjectIds: [] };
  await addDocument(collectionName, { ...members, ...projects, resumeAt: LONG_AGO });
  return () => expectRow(`tasks/${task.id}`, { ownerId: null, version: 2 });
}

// Each creates due work for its job, and returns a check that the work was done exactly once.
const SET_UPS = {
  purgeAuthLinks: () => setUpPurge('authLinks', 'expiresAt'),
  purgeInvitations: () => setUpPurge('invitations', 'expiresAt'),
  purgeRateLimits: () => setUpPurge('rateLimits', 'expiresAt'),
  removeExpiredLinkCodes: () => setUpPurge('chatLinkCodes', 'expiresAt'),
  purgeAttachments: () => setUpPurge('attachments', 'deletedAt'),
  purgeDeletedRows: () => setUpPurge('savedFilters', 'deletedAt'),
  resumeTaskUnassignments: () => setUpUnassignment('taskUnassignments'),
  resumeTeamDepartures: () => setUpUnassignment('teamDepartures'),

  async purgeTasks() {
    const { project } = await createFixtures();
    const task = await createTask(project, { deletedAt: LONG_AGO });
    return () => expectMissing(`tasks/${task.id}`);
  },

  async resumeProjectDeletions() {
    const { project, task } = await createFixtures();
    await addDocument('projectDeletions', { projectId: project.id, resumeAt: LONG_AGO });
    return () => expectMissing(`tasks/${task.id}`);
  },

  async resumeAccountDeletions() {
    const { id: userId } = await createUser();
    const successorIds = { projects: {}, teams: {} };
    await addDocument('accountDeletions', { userId, successorIds, resumeAt: LONG_AGO });
    return () => expectMissing(`users/${userId}`);
  },

  async failAbandonedUploads() {
    const fixtures = await createFixtures();
    await reserveBytes(fixtures, 100, Date.now());
    await reserveBytes(fixtures, 10, LONG_AGO);
    return () => expectRow(`teams/${fixtures.user.teamId}`, { storageUsedBytes: 100 });
  },

  async finishInterruptedMoves() {
    const { user, task } = await createFixtures();
    const comment = await createComment(task, user);
    const { id: projectId } = await createProject(user);
    await startMove({ taskId: task.id, projectId }, { userId: user.id, now: Date.now() - HOUR_MS });
    return () => expectRow(`tasks/${task.id}/comments/${comment.id}`, { projectId, version: 2 });
  },

  async updatePlans() {
    const user = await createUser({ plan: 'pro', proExpiresAt: LONG_AGO });
    return () => expectRow(`users/${user.id}`, { plan: 'free' });
  },

  async expireNotifications() {
    const fields = { title: 'Old', createdAt: LONG_AGO, deletedAt: null };
    const path = await addDocument('notifications', fields);
    return () => expectRow(path, { title: '', deletedAt: expect.any(Number) });
  },

  async sendDueReminders() {
    const { user, project } = await createFixtures();
    const task = await createTask(project, { deadline: Date.now() + HOUR_MS });
    await scheduleReminderCheck(undefined, task);
    const notifications = db.collection('notifications').where('userId', '==', user.id);
    return async () => expect(await readRows(notifications)).toHaveLength(1);
  },

  async deliverWebhookEvents() {
    const { user, task } = await createFixtures();
    const { id: taskId, projectId, title } = task;
    const url = 'https://chat.example.test/hook';
    await db.doc(`webhooks/${projectId}`).set({ projectId, createdBy: user.id });
    await db.doc(`webhookSecrets/${projectId}`).set({ provider: 'slack', url });
    const event = { type: 'added', taskId, projectId, title, actorId: user.id };
    await addDocument('webhookEvents', { ...event, createdAt: Date.now() });
    const listPosts = () =>
      webhookNetwork.sendRequest.mock.calls.filter(([{ body }]) => body.includes(taskId));
    return () => expect(listPosts()).toHaveLength(1);
  },
};

const checksByJobName = {};

beforeAll(async () => {
  for (const [name, setUp] of Object.entries(SET_UPS)) checksByJobName[name] = await setUp();
  const now = Date.now();
  await Promise.all([sweep(now), runAll(Object.values(jobs).reverse(), now)]);
  await sweep(now - HOUR_MS);
  // Every lease has expired by then, so only a record of the finished work prevents a repeat.
  await sweep(now + MINUTE_MS);
});

// A job without a set-up fails here.
test.each(Object.keys(jobs))('%s acts once in overlapping, late and repeated sweeps', (name) =>
  checksByJobName[name]()
);
