import { addTeamMembers, createProject, createTask, createUser, db, makePro } from './fixtures.js';

const USER_ROLES = ['stranger', 'removed', 'viewer', 'editor', 'creator', 'owner'];

/** The columns of the access tables. The creator is an editor who created the task. */
export const ROLES = ['signedOut', 'client', ...USER_ROLES];
export const EDITORS = ['editor', 'creator', 'owner'];
export const MEMBERS = ['viewer', ...EDITORS];
// Removal from a project does not end team membership.
export const TEAM = ['removed', ...MEMBERS];
export const SIGNED_IN = USER_ROLES;

/** A Pro project with a task, a client link and a user for each role. */
export async function createRoleFixtures() {
  const rows = await Promise.all(USER_ROLES.map((displayName) => createUser({ displayName })));
  const users = Object.fromEntries(rows.map((user) => [user.displayName, user]));
  const { owner, creator, editor, viewer, removed } = users;
  await addTeamMembers(owner, [removed]);
  await makePro(owner);
  const project = await createProject(owner, { editors: [creator, editor], viewers: [viewer] });
  const task = await createTask(project, { createdBy: creator.id });
  const clientClaims = await createClientClaims(project);
  return { users, project, task, clientClaims };
}

/** Stores a client link, and returns the claims of a token for it. */
export async function createClientClaims(project, fields) {
  const link = {
    projectId: project.id,
    teamId: project.teamId,
    includesDiscussion: true,
    revokedAt: null,
  };
  const { id } = await db.collection('clientLinks').add({ ...link, ...fields });
  return { sub: `client-${id}`, clientLinkId: id, clientProjectId: project.id };
}
