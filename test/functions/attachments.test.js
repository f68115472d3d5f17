import { randomUUID } from 'node:crypto';

import { MAX_FILE_BYTES, PLAN_LIMITS, RETENTION_MS } from '../../domain/limits.js';
import { createAttachmentsFeature } from '../../functions/attachments/index.js';
import { storeAttachment } from '../../functions/attachments/storeAttachment.js';
import { createRetentionFeature } from '../../functions/retention/index.js';
import {
  callOperation,
  createProject,
  createTask,
  createUser,
  db,
  makePro,
  readRow,
  signInWithCustomToken,
} from '../support/fixtures.js';
import { createClientLink } from '../support/teams.js';

const CONTENT = 'ten bytes!';
const FILE = { fileName: 'plan.txt', mimeType: 'text/plain', sizeBytes: CONTENT.length };

let users;
let project;
let task;

beforeAll(async () => {
  const [owner, editor, viewer, stranger] = await Promise.all([1, 2, 3, 4].map(() => createUser()));
  users = { owner, editor, viewer, stranger, signedOut: null };
  project = await createProject(owner, { editors: [editor], viewers: [viewer] });
});

beforeEach(async () => {
  task = await createTask(project, { title: 'Plan' });
  await setUsedBytes(0);
});

const setUsedBytes = (storageUsedBytes) =>
  db.doc(`teams/${project.teamId}`).update({ storageUsedBytes });
const readUsedBytes = async (teamId = project.teamId) =>
  (await readRow(`teams/${teamId}`)).storageUsedBytes;
const callWithId = (user, verb, attachmentId) =>
  callOperation(user, `attachments.${verb}`, { attachmentId });

async function reserveFile(user, { attachmentId = randomUUID(), ...fields } = {}) {
  const input = { ...FILE, attachmentId, taskId: task.id, ...fields };
  return { attachmentId, ...(await callOperation(user, 'attachments.reserve', input)) };
}

async function uploadFile(user) {
  const { attachmentId, result } = await reserveFile(user);
  await fetch(result.uploadUrl, { method: 'PUT', body: CONTENT });
  await callWithId(user, 'confirm', attachmentId);
  return attachmentId;
}

function createMemoryFileStore() {
  const files = new Map();
  return {
    files,
    put: async (key, bytes) => files.set(key, bytes),
    measure: async (key) => files.get(key)?.length ?? null,
    remove: async (key) => files.delete(key),
  };
}

function storeFile(fileStore, attachmentId = randomUUID()) {
  const file = { ...FILE, attachmentId, taskId: task.id, bytes: Buffer.from(CONTENT) };
  return storeAttachment(file, { userId: users.owner.id, now: Date.now(), fileStore });
}

describe('access', () => {
  test.each([
    [
      'signedOut',
      { reserve: 401, confirm: 401, fail: 401, getUrl: 401, getClientUrl: 403, remove: 401 },
    ],
    [
      'stranger',
      { reserve: 403, confirm: 403, fail: 403, getUrl: 403, getClientUrl: 403, remove: 403 },
    ],
    [
      'viewer',
      { reserve: 403, confirm: 403, fail: 403, getUrl: 200, getClientUrl: 403, remove: 403 },
    ],
    [
      'editor',
      { reserve: 200, confirm: 403, fail: 403, getUrl: 200, getClientUrl: 403, remove: 403 },
    ],
    [
      'owner',
      { reserve: 200, confirm: 200, fail: 200, getUrl: 200, getClientUrl: 403, remove: 200 },
    ],
  ])("%s on the owner's file", async (role, expectedStatuses) => {
    const attachmentId = await uploadFile(users.owner);
    const statuses = { reserve: (await reserveFile(users[role])).status };
    for (const verb of ['confirm', 'fail', 'getUrl', 'getClientUrl', 'remove']) {
      statuses[verb] = (await callWithId(users[role], verb, attachmentId)).status;
    }
    expect(statuses).toEqual(expectedStatuses);
  });

  test('a teammate downloads the uploaded bytes', async () => {
    const { result } = await callWithId(users.viewer, 'getUrl', await uploadFile(users.editor));
    expect(await (await fetch(result.url)).text()).toBe(CONTENT);
  });
});

describe('client links', () => {
  let proOwner;
  let proProject;

  beforeAll(async () => {
    proOwner = await createUser();
    proProject = await createProject(proOwner);
    await makePro(proOwner);
  });

  test.each([
    ['includes files', 200, { includesDiscussion: true }],
    ['excludes files', 403, { includesDiscussion: false }],
    ['is revoked', 403, { includesDiscussion: true, revokedAt: Date.now() }],
    ['is for another project', 403, { includesDiscussion: true, projectId: 'other' }],
  ])('a link that %s gets status %i', async (_name, expectedStatus, linkFields) => {
    task = await createTask(proProject, { title: 'Plan' });
    const attachmentId = await uploadFile(proOwner);
    const link = await createClientLink(proOwner, proProject);
    const { result } = await callOperation(null, 'clientLinks.open', { token: link.token });
    const client = await signInWithCustomToken(result.customToken);
    await db.doc(`clientLinks/${link.id}`).update(linkFields);

    expect((await callWithId(client, 'getClientUrl', attachmentId)).status).toBe(expectedStatus);
  });
});

describe('quota', () => {
  test('refuses a file over the size limit', async () => {
    const response = await reserveFile(users.editor, { sizeBytes: MAX_FILE_BYTES + 1 });
    expect(response).toMatchObject({ code: 'resource-exhausted', reason: 'file_too_large' });
  });

  test('gives the last free space to one of two simultaneous uploads', async () => {
    await setUsedBytes(PLAN_LIMITS.free.storageBytes - FILE.sizeBytes);
    const responses = await Promise.all([reserveFile(users.owner), reserveFile(users.editor)]);
    expect(responses.filter(({ reason }) => reason === 'storage_full')).toHaveLength(1);
    expect(await readUsedBytes()).toBe(PLAN_LIMITS.free.storageBytes);
  });

  test('charges a repeated reservation once', async () => {
    const { attachmentId } = await reserveFile(users.editor);
    await reserveFile(users.editor, { attachmentId });
    expect(await readUsedBytes()).toBe(FILE.sizeBytes);
  });

  test('charges a file that the server stores twice once', async () => {
    const fileStore = createMemoryFileStore();
    const { id } = await storeFile(fileStore);
    await storeFile(fileStore, id);
    expect(await readUsedBytes()).toBe(FILE.sizeBytes);
  });

  test('frees an upload that is confirmed without its bytes', async () => {
    const { attachmentId } = await reserveFile(users.editor);
    await callWithId(users.editor, 'confirm', attachmentId);
    expect(await readRow(`attachments/${attachmentId}`)).toMatchObject({ state: 'failed' });
    expect(await readUsedBytes()).toBe(0);
  });

  test('frees an abandoned upload', async () => {
    const { attachmentId } = await reserveFile(users.editor);
    await db.doc(`attachments/${attachmentId}`).update({ reservedUntil: 1 });
    await createAttachmentsFeature({}).jobs.failAbandonedUploads(2);
    expect(await readUsedBytes()).toBe(0);
  });

  test('frees a file that is removed twice once', async () => {
    const attachmentId = await uploadFile(users.editor);
    await callWithId(users.owner, 'remove', attachmentId);
    await callWithId(users.editor, 'remove', attachmentId);
    expect(await readUsedBytes()).toBe(0);
  });

  test('frees and deletes the files of a purged task', async () => {
    const fileStore = createMemoryFileStore();
    await storeFile(fileStore);
    await db.doc(`tasks/${task.id}`).update({ deletedAt: 1 });
    await createRetentionFeature({ fileStore }).jobs.purgeTasks(RETENTION_MS + 2);
    expect(await readUsedBytes()).toBe(0);
    expect(fileStore.files.size).toBe(0);
  });

  test("charges a moved task's files to the new project's team", async () => {
    await uploadFile(users.editor);
    const target = await createProject(users.editor);
    await callOperation(users.editor, 'tasks.move', { taskId: task.id, projectId: target.id });
    expect([await readUsedBytes(), await readUsedBytes(target.teamId)]).toEqual([
      0,
      FILE.sizeBytes,
    ]);
  });
});
