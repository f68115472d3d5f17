import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';

import { getAuth } from 'firebase-admin/auth';

import { createDevServices } from '../../dev/functions/services.js';
import { createServer } from '../../functions/createFunctions.js';
import {
  callOperation,
  createTask,
  createUser,
  getIdToken,
  signInWithCustomToken,
} from '../support/fixtures.js';
import { createRoleFixtures, EDITORS, MEMBERS, ROLES, SIGNED_IN, TEAM } from '../support/roles.js';

const OWNER = ['owner'];
const TASK_FILE = { fileName: 'Tasks.csv', base64: btoa('Title\nPlan') };
const UNKNOWN_TOKEN = '0'.repeat(32);

const createEmail = () => `${randomUUID()}@example.com`;
const inProject =
  (fields) =>
  ({ project }) => ({ projectId: project.id, ...fields });
const inTeam =
  (fields) =>
  ({ project }) => ({ teamId: project.teamId, ...fields });
const withToken = (fields) => () => ({ token: UNKNOWN_TOKEN, ...fields });
const withEmail = () => ({ email: createEmail() });
const inReport = inProject({ unit: 'day', day: '2027-01-04' });
const inFeed = inProject({ kind: 'calendar_feed' });
const inChat = (fields) => inTeam({ provider: 'slack', ...fields });
const withBlocker = ({ task, otherTask }) => ({ taskId: task.id, blockerId: otherTask.id });

function buildUpload({ task }) {
  return {
    attachmentId: randomUUID(),
    taskId: task.id,
    fileName: 'a.txt',
    mimeType: 'text/plain',
    sizeBytes: 1,
  };
}

/** An upload by the caller, or by the owner if the caller may not upload. */
async function withUpload(fixtures, caller) {
  const upload = buildUpload(fixtures);
  const { status } = await callOperation(caller, 'attachments.reserve', upload);
  if (status !== 200) await callOperation(callers.owner, 'attachments.reserve', upload);
  return { attachmentId: upload.attachmentId };
}

function buildChanges({ task }) {
  const change = { entity: 'task', entityId: task.id, kind: 'update', payload: { quadrant: 1 } };
  return { changes: [{ ...change, deviceId: 'phone', sequence: 1, createdAt: 1 }] };
}

// Inputs are valid, but leave the roles as they are: a removal names an unknown member, and a
// deletion the wrong name. A caller is "allowed" when the answer is neither 401 nor 403.
const TABLE = {
  'account.open': [SIGNED_IN],
  'attachments.confirm': [EDITORS, withUpload],
  'attachments.fail': [EDITORS, withUpload],
  'attachments.getClientUrl': [['client'], withUpload],
  'attachments.getUrl': [MEMBERS, withUpload],
  'attachments.remove': [EDITORS, withUpload],
  'attachments.reserve': [EDITORS, buildUpload],
  'auth.describeLink': [ROLES, withToken({ purpose: 'signIn' })],
  'auth.getVerification': [SIGNED_IN],
  'auth.redeemSignInLink': [ROLES, withToken()],
  'auth.resetPassword': [ROLES, withToken({ password: 'a new password' })],
  'auth.sendPasswordReset': [ROLES, withEmail],
  'auth.sendSignInLink': [ROLES, withEmail],
  'auth.sendVerification': [SIGNED_IN],
  'auth.verifyEmail': [SIGNED_IN, withToken()],
  'billing.redeemReceipt': [SIGNED_IN, () => ({ receipt: 'unknown' })],
  'changes.apply': [EDITORS, buildChanges],
  'chat.confirmLink': [TEAM, inChat()],
  'chat.connectBot': [OWNER, inChat({ secret: UNKNOWN_TOKEN })],
  'chat.connectWebhook': [
    OWNER,
    inProject({ provider: 'slack', url: 'https://hooks.example.com/a' }),
  ],
  'chat.createLinkCode': [TEAM, inChat()],
  'chat.getBot': [TEAM, inChat()],
  'chat.removeBot': [OWNER, inChat()],
  'chat.removeWebhook': [OWNER, inProject()],
  'chat.unlink': [TEAM, inChat()],
  'chat.updateLink': [TEAM, inChat({ includesAllProjects: true })],
  'clientLinks.create': [OWNER, inProject({ name: 'Client', includesDiscussion: false })],
  'clientLinks.list': [OWNER, inProject()],
  'clientLinks.open': [ROLES, withToken()],
  'clientLinks.revoke': [OWNER, inProject({ linkId: 'unknown' })],
  'coaching.listWebinars': [SIGNED_IN],
  'coaching.requestCoach': [SIGNED_IN, () => ({ message: 'Planning' })],
  'coaching.setRegistration': [SIGNED_IN, () => ({ webinarId: 'unknown', isRegistered: true })],
  'coaching.withdrawRequest': [SIGNED_IN],
  'gantt.addBlocker': [EDITORS, withBlocker],
  'gantt.removeBlocker': [EDITORS, withBlocker],
  'integrations.enable': [MEMBERS, inFeed],
  'integrations.get': [SIGNED_IN, inFeed],
  'integrations.rotate': [MEMBERS, inFeed],
  'integrations.disable': [SIGNED_IN, inFeed],
  'invitations.accept': [SIGNED_IN, withToken()],
  'invitations.decline': [SIGNED_IN, inProject()],
  'invitations.declineLink': [ROLES, withToken()],
  'invitations.describeLink': [ROLES, withToken()],
  'invitations.listReceived': [SIGNED_IN],
  'invitations.revoke': [OWNER, inProject({ email: createEmail() })],
  'invitations.send': [OWNER, inProject({ emails: [createEmail()], role: 'viewer' })],
  'notifications.registerToken': [SIGNED_IN, withToken()],
  'notifications.unregisterToken': [ROLES, withToken({ userId: 'unknown' })],
  'projects.changeRole': [OWNER, inProject({ memberId: 'unknown', role: 'viewer' })],
  'projects.delete': [OWNER, inProject({ name: 'Another name' })],
  'projects.removeMember': [OWNER, inProject({ memberId: 'unknown' })],
  'projects.setVisibility': [OWNER, inProject({ visibility: 'shared' })],
  'projects.transferOwnership': [OWNER, inProject({ memberId: 'unknown' })],
  'reports.exportCsv': [MEMBERS, inReport],
  'reports.getSummary': [MEMBERS, inReport],
  'reports.getTrend': [MEMBERS, inReport],
  'tasks.move': [EDITORS, ({ task }) => ({ taskId: task.id, projectId: task.projectId })],
  'teams.countSeats': [TEAM, inTeam()],
  'teams.removeMember': [OWNER, inTeam({ memberId: 'unknown' })],
  'teams.rename': [OWNER, inTeam({ name: 'Studio' })],
  'transfer.exportAccount': [SIGNED_IN],
  'transfer.exportCsv': [MEMBERS, ({ project }) => ({ projectIds: [project.id] })],
  'transfer.exportProject': [MEMBERS, inProject()],
  'transfer.importFile': [TEAM, inTeam(TASK_FILE)],
  'transfer.importLines': [EDITORS, inProject({ pasteId: 'paste', text: 'Plan', quadrant: 2 })],
  'transfer.previewFile': [SIGNED_IN, () => TASK_FILE],
};

const callers = { signedOut: null };
let fixtures;

beforeAll(async () => {
  fixtures = await createRoleFixtures();
  fixtures.otherTask = await createTask(fixtures.project);
  for (const role of SIGNED_IN) callers[role] = { idToken: await getIdToken(fixtures.users[role]) };
  const { sub, ...claims } = fixtures.clientClaims;
  callers.client = await signInWithCustomToken(await getAuth().createCustomToken(sub, claims));
});

async function isAllowed(caller, name, input) {
  const { status, reason } = await callOperation(caller, name, input);
  expect(reason).not.toBe('invalid_input');
  expect(status).toBeLessThan(500);
  return status !== 401 && status !== 403;
}

test.each(Object.entries(TABLE))('who may call %s', async (name, [expectedRoles, buildInput]) => {
  const allowedRoles = [];
  for (const role of ROLES) {
    const input = await buildInput?.(fixtures, callers[role]);
    if (await isAllowed(callers[role], name, input)) allowedRoles.push(role);
  }

  expect(allowedRoles).toEqual(expectedRoles);
});

// It deletes its caller, so it cannot share the table's users.
test('who may call account.delete', async () => {
  const input = { successorIds: { projects: {}, teams: {} } };

  expect(await isAllowed(callers.signedOut, 'account.delete', input)).toBe(false);
  expect(await isAllowed(callers.client, 'account.delete', input)).toBe(false);
  expect(await isAllowed(await createUser(), 'account.delete', input)).toBe(true);
});

test('the table covers every operation', () => {
  const { operations } = createServer(createDevServices(tmpdir()));

  expect(new Set(operations.keys())).toEqual(new Set([...Object.keys(TABLE), 'account.delete']));
});
