import { RESUME_DELAY_MS } from '../../functions/core/resumableJob.js';
import { createProjectsFeature } from '../../functions/projects/index.js';
import { beginProjectDeletion } from '../../functions/projects/projectDeletion.js';
import {
  callOperation,
  createComment,
  createProject,
  createTask,
  db,
  makePro,
  readRow,
  readRows,
  waitForRows,
} from '../support/fixtures.js';
import {
  createClientLink,
  createEmail,
  createUsers,
  sendInvitations,
  uploadAttachment,
} from '../support/teams.js';

let owner;
let editor;
let viewer;
let project;
let task;

beforeEach(async () => {
  [owner, editor, viewer] = await createUsers(3);
  project = await createProject(owner, { editors: [editor], viewers: [viewer] });
  task = await createTask(project, { ownerId: editor.id });
});

const callOnProject = (user, verb, input) =>
  callOperation(user, `projects.${verb}`, { projectId: project.id, ...input });
const readProject = ({ id } = project) => readRow(`projects/${id}`);
const readTask = ({ id } = task) => readRow(`tasks/${id}`);
const readTeam = ({ teamId }) => readRow(`teams/${teamId}`);
const listByProject = (name) => readRows(db.collection(name).where('projectId', '==', project.id));

describe('project members', () => {
  test('the owner changes a role', async () => {
    await callOnProject(owner, 'changeRole', { memberId: viewer.id, role: 'editor' });
    expect((await readProject()).members[viewer.id].role).toBe('editor');
  });

  test('removal unassigns open and trashed tasks, but not completed ones', async () => {
    const trashedTask = await createTask(project, { ownerId: editor.id, deletedAt: Date.now() });
    const doneTask = await createTask(project, { ownerId: editor.id, status: 'done' });
    await callOnProject(owner, 'removeMember', { memberId: editor.id });
    const tasks = await Promise.all([task, trashedTask, doneTask].map(readTask));
    expect(tasks.map(({ ownerId }) => ownerId)).toEqual([null, null, editor.id]);
  });

  test('a viewer can leave', async () => {
    await callOnProject(viewer, 'removeMember', { memberId: viewer.id });
    expect((await readProject()).memberIds).not.toContain(viewer.id);
  });

  test('an editor cannot remove another member', async () => {
    expect((await callOnProject(editor, 'removeMember', { memberId: viewer.id })).status).toBe(403);
  });

  test('the owner cannot leave', async () => {
    expect((await callOnProject(owner, 'removeMember', { memberId: owner.id })).reason).toBe(
      'owner_required'
    );
  });

  test('a transfer makes the previous owner an editor', async () => {
    await callOnProject(owner, 'transferOwnership', { memberId: viewer.id });
    expect(await readProject()).toMatchObject({
      ownerId: viewer.id,
      members: { [viewer.id]: { role: 'owner' }, [owner.id]: { role: 'editor' } },
    });
  });

  test('a transfer concurrent with the recipient leaving keeps an owner', async () => {
    const responses = await Promise.all([
      callOnProject(owner, 'transferOwnership', { memberId: editor.id }),
      callOnProject(editor, 'removeMember', { memberId: editor.id }),
    ]);
    const { members, ownerId } = await readProject();
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(members[ownerId].role).toBe('owner');
  });
});

test('going private removes members, invitations, client links and webhooks', async () => {
  await makePro(owner);
  await createClientLink(owner, project);
  await sendInvitations(owner, project, [createEmail()]);
  await db.doc(`webhooks/${project.id}`).set({ projectId: project.id });
  await callOnProject(owner, 'setVisibility', { visibility: 'private' });

  expect(await readProject()).toMatchObject({ visibility: 'private', memberIds: [owner.id] });
  expect((await readTask()).ownerId).toBeNull();
  expect(await listByProject('invitations')).toEqual([]);
  expect(await listByProject('webhooks')).toEqual([]);
  expect(await listByProject('clientLinks')).toMatchObject([{ revokedAt: expect.any(Number) }]);
});

describe('invitations, client links and webhooks', () => {
  const countIssuedAccess = async () => {
    const rows = await Promise.all(['invitations', 'clientLinks', 'webhooks'].map(listByProject));
    return rows.flat().filter(({ revokedAt }) => !revokedAt).length;
  };

  beforeEach(async () => {
    await makePro(owner);
    await callOnProject(owner, 'transferOwnership', { memberId: editor.id });
    await createClientLink(editor, project);
    await sendInvitations(editor, project, [createEmail()]);
    await db.doc(`webhooks/${project.id}`).set({ projectId: project.id, createdBy: editor.id });
    await callOnProject(editor, 'transferOwnership', { memberId: owner.id });
  });

  test('end when their creator is removed from the project', async () => {
    await callOnProject(owner, 'removeMember', { memberId: editor.id });
    expect(await countIssuedAccess()).toBe(0);
  });

  test('end when their creator is removed from the team', async () => {
    await callOperation(owner, 'teams.removeMember', { teamId: owner.teamId, memberId: editor.id });
    expect(await countIssuedAccess()).toBe(0);
  });

  test('remain when another member is removed', async () => {
    await callOnProject(owner, 'removeMember', { memberId: viewer.id });
    expect(await countIssuedAccess()).toBe(3);
  });
});

test('the owner renames the team', async () => {
  await callOperation(owner, 'teams.rename', { teamId: owner.teamId, name: 'Studio' });
  expect((await readTeam(owner)).name).toBe('Studio');
});

describe('project deletion', () => {
  test('removes reminder checks', async () => {
    const datedTask = await createTask(project, { dueDay: '2100-01-01' });
    const checks = db.collection('reminderChecks').where('taskId', '==', datedTask.id);
    await waitForRows(checks);
    await callOnProject(owner, 'delete', { name: project.name });
    expect(await readRows(checks)).toEqual([]);
  });

  test('requires the current name', async () => {
    expect((await callOnProject(owner, 'delete', { name: 'Lunch' })).reason).toBe(
      'project_name_mismatch'
    );
  });

  test('removes tasks and comments, and frees storage', async () => {
    await createComment(task, editor, { body: 'Ready' });
    await uploadAttachment(editor, task);
    await callOnProject(owner, 'delete', { name: project.name });

    expect(await readProject()).toBeUndefined();
    expect(await listByProject('tasks')).toEqual([]);
    expect(await readRows(db.collection(`tasks/${task.id}/comments`))).toEqual([]);
    expect((await readTeam(owner)).storageUsedBytes).toBe(0);
  });

  test('is resumed by the sweep after an interruption', async () => {
    const startedAt = Date.now() - RESUME_DELAY_MS;
    await db.runTransaction(async (transaction) =>
      beginProjectDeletion(transaction, project, startedAt)
    );
    await createProjectsFeature({}).jobs.resumeProjectDeletions(Date.now());
    expect(await readTask()).toBeUndefined();
    expect(await readProject()).toBeUndefined();
  });
});

describe('removal from a team', () => {
  const removeFromTeam = (caller, { id }) =>
    callOperation(caller, 'teams.removeMember', { teamId: owner.teamId, memberId: id });
  const createEditorProject = (fields) =>
    createProject({ ...editor, teamId: owner.teamId }, fields);

  test('also removes the member from its projects', async () => {
    await removeFromTeam(owner, editor);
    expect((await readTeam(owner)).memberIds).not.toContain(editor.id);
    expect((await readProject()).memberIds).not.toContain(editor.id);
    expect((await readTask()).ownerId).toBeNull();
  });

  test('transfers their shared project to one of its members', async () => {
    const sharedProject = await createEditorProject({ viewers: [viewer] });
    await removeFromTeam(owner, editor);
    expect(await readProject(sharedProject)).toMatchObject({
      ownerId: viewer.id,
      memberIds: [viewer.id],
    });
  });

  test('moves their private project and its storage to their own team', async () => {
    const privateProject = await createEditorProject();
    await uploadAttachment(editor, await createTask(privateProject, {}));
    await removeFromTeam(editor, editor);

    expect(await readProject(privateProject)).toMatchObject({
      teamId: editor.teamId,
      ownerId: editor.id,
    });
    expect((await readTeam(owner)).storageUsedBytes).toBe(0);
    expect((await readTeam(editor)).storageUsedBytes).toBeGreaterThan(0);
  });

  test('is refused to a member who is not the owner', async () => {
    expect((await removeFromTeam(editor, viewer)).status).toBe(403);
  });
});
