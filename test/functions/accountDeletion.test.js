import {
  createAccountDeletionFeature,
  MAX_SIGN_IN_AGE_MS,
} from '../../functions/accountDeletion/index.js';
import { findAuthUser } from '../../functions/auth/authUsers.js';
import { RESUME_DELAY_MS } from '../../functions/core/resumableJob.js';
import {
  callOperation,
  createComment,
  createProject,
  createTask,
  db,
  getIdToken,
  makePro,
  readRow,
  readRows,
} from '../support/fixtures.js';
import { createUsers, uploadAttachment } from '../support/teams.js';

async function createScenario() {
  const [user, editor, viewer] = await createUsers(3);
  await makePro(user);
  const sharedProject = await createProject(user, { editors: [editor], viewers: [viewer] });
  const sharedTask = await createTask(sharedProject, { ownerId: user.id });
  const attachmentId = await uploadAttachment(user, sharedTask);
  const successorIds = {
    projects: { [sharedProject.id]: viewer.id },
    teams: { [user.teamId]: editor.id },
  };
  return { user, editor, viewer, sharedProject, sharedTask, attachmentId, successorIds };
}

/** Runs the operation in this process, to control its file store and the session's age. */
function deleteInProcess(
  { user, successorIds },
  { fileStore, now = Date.now(), signedInAt = now }
) {
  const { run } = createAccountDeletionFeature({ fileStore }).operations['account.delete'];
  return run({ successorIds }, { userId: user.id, token: { auth_time: signedInAt / 1000 }, now });
}

describe('after account deletion', () => {
  let scenario;
  let privateTask;
  let session;

  beforeAll(async () => {
    scenario = await createScenario();
    const { user, sharedTask, successorIds } = scenario;
    privateTask = await createTask(await createProject(user), {});
    await createComment(sharedTask, user, { body: 'My comment' });
    await db.doc(`savedFilters/${user.id}`).set({ userId: user.id });
    await callOperation(null, 'auth.sendSignInLink', { email: user.email });
    session = { idToken: await getIdToken(user) };
    await callOperation(session, 'account.delete', { successorIds });
  });

  test('the login and the personal documents are gone', async () => {
    const { id } = scenario.user;
    expect(await findAuthUser({ uid: id })).toBeUndefined();
    expect(await readRow(`users/${id}`)).toBeUndefined();
    expect(await readRow(`savedFilters/${id}`)).toBeUndefined();
  });

  test('no sign-in link holds the address', async () => {
    const links = db.collection('authLinks').where('email', '==', scenario.user.email);
    expect(await readRows(links)).toEqual([]);
  });

  test('private projects are gone with their tasks', async () => {
    expect(await readRow(`projects/${privateTask.projectId}`)).toBeUndefined();
    expect(await readRow(`tasks/${privateTask.id}`)).toBeUndefined();
  });

  test('a shared project belongs to the chosen member', async () => {
    const project = await readRow(`projects/${scenario.sharedProject.id}`);
    expect(project.ownerId).toBe(scenario.viewer.id);
    expect(project.memberIds).not.toContain(scenario.user.id);
  });

  test('the team belongs to the chosen member and has their plan', async () => {
    expect(await readRow(`teams/${scenario.user.teamId}`)).toMatchObject({
      ownerId: scenario.editor.id,
      plan: 'free',
    });
  });

  test('open tasks have no owner', async () => {
    expect((await readRow(`tasks/${scenario.sharedTask.id}`)).ownerId).toBeNull();
  });

  test('comments are empty tombstones', async () => {
    const comments = await readRows(db.collection(`tasks/${scenario.sharedTask.id}/comments`));
    expect(comments).toMatchObject([{ body: '', deletedAt: expect.any(Number) }]);
  });

  test('uploads are removed and their storage is free', async () => {
    expect((await readRow(`attachments/${scenario.attachmentId}`)).fileName).toBe('');
    expect((await readRow(`teams/${scenario.user.teamId}`)).storageUsedBytes).toBe(0);
  });

  test('an unexpired ID token cannot recreate the account', async () => {
    expect((await callOperation(session, 'account.open', {})).status).toBe(401);
  });
});

describe('account deletion', () => {
  const failingFileStore = { remove: () => Promise.reject(new Error('File store is down')) };
  let scenario;

  beforeEach(async () => {
    scenario = await createScenario();
  });

  test.each(['projects', 'teams'])('requires a successor for shared %s', async (kind) => {
    const successorIds = { ...scenario.successorIds, [kind]: {} };
    expect((await callOperation(scenario.user, 'account.delete', { successorIds })).reason).toBe(
      'successor_required'
    );
  });

  test('requires a recent sign-in', async () => {
    const signedInAt = Date.now() - MAX_SIGN_IN_AGE_MS - 1000;
    await expect(deleteInProcess(scenario, { signedInAt })).rejects.toMatchObject({
      reason: 'recent_sign_in_required',
    });
  });

  test('can be repeated by the user after an interruption', async () => {
    const { user, successorIds } = scenario;
    await expect(deleteInProcess(scenario, { fileStore: failingFileStore })).rejects.toThrow(
      'File store is down'
    );
    expect((await callOperation(user, 'account.delete', { successorIds })).status).toBe(200);
    expect(await findAuthUser({ uid: user.id })).toBeUndefined();
  });

  test('is resumed by the sweep after an interruption', async () => {
    const now = Date.now() - RESUME_DELAY_MS;
    await expect(deleteInProcess(scenario, { fileStore: failingFileStore, now })).rejects.toThrow(
      'File store is down'
    );
    await createAccountDeletionFeature({}).jobs.resumeAccountDeletions(Date.now());
    expect(await findAuthUser({ uid: scenario.user.id })).toBeUndefined();
  });
});
