import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { createTeamsFeature } from '../../functions/teams/index.js';
import { getInvitationId, queryInvitations } from '../../functions/teams/invitationRecords.js';
import {
  addTeamMembers,
  callOperation,
  createProject,
  createUser,
  db,
  makePro,
  readRow,
  readRows,
} from '../support/fixtures.js';
import { createEmail, createUsers, readMailedToken, sendInvitations } from '../support/teams.js';

let owner;
let invitee;
let project;

beforeEach(async () => {
  [owner, invitee] = await createUsers(2);
  project = await createProject(owner);
});

const readProject = () => readRow(`projects/${project.id}`);
const readTeam = () => readRow(`teams/${owner.teamId}`);
const listInvitations = () => readRows(queryInvitations('teamId', owner.teamId));
const acceptInvitation = (user, proof = { projectId: project.id }) =>
  callOperation(user, 'invitations.accept', proof);
const listNotifications = ({ id }) =>
  readRows(db.collection('notifications').where('userId', '==', id).where('deletedAt', '==', null));

/** Fills the team to `memberCount` with roster entries that have no login. */
function fillTeam(memberCount) {
  const members = Array.from({ length: memberCount - 1 }, (_, index) => ({
    id: `${owner.id}-${index}`,
    email: createEmail(),
    displayName: `Member ${index}`,
  }));
  return addTeamMembers(owner, members);
}

describe('sending', () => {
  test('makes a private project shared', async () => {
    await sendInvitations(owner, project, [createEmail()]);
    expect((await readProject()).visibility).toBe('shared');
  });

  test('skips duplicates and members of the project', async () => {
    const emails = [invitee.email, invitee.email.toUpperCase(), owner.email];
    const { result } = await sendInvitations(owner, project, emails);
    expect(result).toEqual({ sentEmails: [invitee.email], failedEmails: [] });
  });

  test('notifies a verified account with the project name', async () => {
    await sendInvitations(owner, project, [invitee.email]);
    expect(await listNotifications(invitee)).toMatchObject([
      { type: 'invite', title: expect.stringContaining('Launch') },
    ]);
  });

  test('notifies an unverified account without the project name', async () => {
    const unverifiedUser = await createUser({ emailVerified: false });
    await sendInvitations(owner, project, [unverifiedUser.email]);
    expect(await listNotifications(unverifiedUser)).toMatchObject([
      { title: 'You have an invitation', projectId: null },
    ]);
  });

  test('is refused for an Inbox', async () => {
    const inbox = await createProject(owner, { id: `inbox-${owner.id}` });
    expect((await sendInvitations(owner, inbox, [invitee.email])).reason).toBe('inbox_is_private');
  });
});

describe('answering', () => {
  test('a verified address joins the project and the team with the invited role', async () => {
    await sendInvitations(owner, project, [invitee.email], 'viewer');
    await acceptInvitation(invitee);
    expect((await readProject()).members[invitee.id]).toEqual({
      role: 'viewer',
      displayName: invitee.displayName,
      timezone: 'UTC',
    });
    expect((await readTeam()).memberIds).toContain(invitee.id);
  });

  test('an unverified address requires the mailed token', async () => {
    const user = await createUser({ emailVerified: false });
    await sendInvitations(owner, project, [user.email]);
    expect((await callOperation(user, 'invitations.listReceived', {})).result).toEqual([]);
    expect((await acceptInvitation(user)).reason).toBe('invitation_closed');
    expect(
      (await acceptInvitation(user, { token: await readMailedToken(user.email) })).status
    ).toBe(200);
  });

  test('one token admits only one of two concurrent users', async () => {
    await sendInvitations(owner, project, [invitee.email]);
    const token = await readMailedToken(invitee.email);
    const users = [invitee, await createUser()];
    await Promise.all(users.map((user) => acceptInvitation(user, { token })));
    expect((await readProject()).memberIds).toHaveLength(2);
  });

  test('declining deletes the invitation and its notification', async () => {
    await sendInvitations(owner, project, [invitee.email]);
    await callOperation(null, 'invitations.declineLink', {
      token: await readMailedToken(invitee.email),
    });
    expect(await listInvitations()).toEqual([]);
    expect(await listNotifications(invitee)).toEqual([]);
  });

  test.each([
    [
      'revoked',
      () =>
        callOperation(owner, 'invitations.revoke', { projectId: project.id, email: invitee.email }),
    ],
    ['resent', () => sendInvitations(owner, project, [invitee.email])],
    [
      'expired',
      () =>
        db
          .doc(`invitations/${getInvitationId(project.id, invitee.email)}`)
          .update({ expiresAt: Date.now() }),
    ],
  ])('the token of an invitation that was %s is rejected', async (_state, closeInvitation) => {
    await sendInvitations(owner, project, [invitee.email]);
    const token = await readMailedToken(invitee.email);
    await closeInvitation();
    expect((await acceptInvitation(invitee, { token })).reason).toBe('invitation_closed');
  });
});

describe('member limit', () => {
  test('a batch that does not fit invites nobody', async () => {
    await fillTeam(4);
    const response = await sendInvitations(owner, project, [createEmail(), createEmail()]);
    expect(response).toMatchObject({ code: 'resource-exhausted', reason: 'member_limit' });
    expect(await listInvitations()).toEqual([]);
  });

  test('a member of a full team can be invited to another project', async () => {
    await addTeamMembers(owner, [invitee]);
    await fillTeam(4);
    expect((await sendInvitations(owner, project, [invitee.email])).status).toBe(200);
  });

  test.each([
    [5, () => {}],
    [100, makePro],
  ])('of %i holds under concurrent invitations to different projects', async (limit, setPlan) => {
    await setPlan(owner);
    await fillTeam(limit - 1);
    const projects = [project, await createProject(owner)];
    const responses = await Promise.all(
      projects.map((target) => sendInvitations(owner, target, [createEmail()]))
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
    expect(await listInvitations()).toHaveLength(1);
  });

  test('is checked again on acceptance after a lapse', async () => {
    await makePro(owner);
    await fillTeam(5);
    await sendInvitations(owner, project, [invitee.email]);
    await makePro(owner, { proExpiresAt: Date.now() - 1 });
    expect((await acceptInvitation(invitee)).reason).toBe('team_full');
  });
});

describe('with a mail server that refuses', () => {
  const mailServer = createServer((socket) => socket.end('554 No service\r\n'));
  beforeAll(() => once(mailServer.listen(0, LOOPBACK_HOST), 'listening'));
  afterAll(() => once(mailServer.close(), 'close'));

  test('the invitation is kept and its address is reported', async () => {
    const config = { smtpUrl: `smtp://${LOOPBACK_HOST}:${mailServer.address().port}` };
    const { run } = createTeamsFeature({ config }).operations['invitations.send'];
    const input = { projectId: project.id, emails: [invitee.email], role: 'editor' };

    const result = await run(input, { userId: owner.id, now: Date.now() });

    expect(result).toEqual({ sentEmails: [], failedEmails: [invitee.email] });
    expect(await listInvitations()).toMatchObject([{ email: invitee.email }]);
  });
});
