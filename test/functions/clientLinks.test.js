import { getAuth } from 'firebase-admin/auth';

import {
  callOperation,
  createProject,
  createUser,
  makePro,
  readRow,
  signInWithCustomToken,
} from '../support/fixtures.js';
import { createClientLink } from '../support/teams.js';

let owner;
let project;
let link;

beforeEach(async () => {
  owner = await createUser();
  await makePro(owner);
  project = await createProject(owner);
  link = await createClientLink(owner, project);
});

const openLink = () => callOperation(null, 'clientLinks.open', { token: link.token });
const expirePro = () => makePro(owner, { proExpiresAt: Date.now() - 1 });

test('a link signs in with claims for its one project', async () => {
  const { idToken } = await signInWithCustomToken((await openLink()).result.customToken);
  expect(await getAuth().verifyIdToken(idToken)).toMatchObject({
    clientLinkId: link.id,
    clientProjectId: project.id,
  });
});

test('the owner can list the URL again, although its token is not stored', async () => {
  const { result } = await callOperation(owner, 'clientLinks.list', { projectId: project.id });
  expect(result).toMatchObject([{ url: link.url }]);
  expect(JSON.stringify(await readRow(`clientLinks/${link.id}`))).not.toContain(link.token);
});

test('a link makes a private project shared', async () => {
  expect((await readRow(`projects/${project.id}`)).visibility).toBe('shared');
});

test('creating a link requires Pro', async () => {
  await expirePro();
  const input = { projectId: project.id, name: 'Acme', includesDiscussion: false };
  expect((await callOperation(owner, 'clientLinks.create', input)).reason).toBe('pro_required');
});

test('a revoked link is closed', async () => {
  await callOperation(owner, 'clientLinks.revoke', { projectId: project.id, linkId: link.id });
  expect((await openLink()).reason).toBe('client_link_closed');
});

test('the owner of another project cannot revoke a link', async () => {
  const stranger = await createUser();
  const { id: projectId } = await createProject(stranger);
  await callOperation(stranger, 'clientLinks.revoke', { projectId, linkId: link.id });
  expect((await openLink()).status).toBe(200);
});

test('a lapse closes a link until Pro is renewed', async () => {
  await expirePro();
  expect((await openLink()).reason).toBe('client_link_closed');
  await makePro(owner);
  expect((await openLink()).status).toBe(200);
});
