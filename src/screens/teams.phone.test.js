import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { assignOwner, upsertMember } from '../../domain/teams/membership';
import { PROJECT, renderScreen, TEAM, USER } from '../../test/support/phone/renderScreen';
import { ClientLinkScreen } from './ClientLinkScreen';
import { InvitationLinkScreen } from './InvitationLinkScreen';
import { InvitationsScreen } from './InvitationsScreen';
import { ProjectSettingsScreen } from './ProjectSettingsScreen';
import { TeamScreen } from './TeamScreen';

const TEAMMATE = { role: 'member', displayName: 'Bo Chen', email: 'bo@example.test', joinedAt: 1 };
const TEAM_OF_TWO = upsertMember(TEAM, 'bo', TEAMMATE);
const SHARED_PROJECT = upsertMember({ ...PROJECT, visibility: 'shared' }, 'bo', {
  role: 'editor',
  displayName: 'Bo Chen',
});
const INVITATION = {
  projectId: 'hiring',
  projectName: 'Hiring',
  inviterName: 'Bo Chen',
  email: USER.email,
  role: 'viewer',
};

const pressControl = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

function renderProjectSettings(options) {
  return renderScreen(ProjectSettingsScreen, { params: { projectId: PROJECT.id }, ...options });
}

describe('Project settings', () => {
  test('renames a quadrant', async () => {
    const { engine } = await renderProjectSettings();
    await pressControl(/Quadrant names/);
    fireEvent.changeText(screen.getByLabelText('Neither'), ' Someday ');
    await pressControl('Save');
    expect(engine.getRow('project', PROJECT.id).quadrantNames).toEqual({ 4: 'Someday' });
  });

  test('invites typed addresses together with ticked teammates', async () => {
    const sendInvitations = jest.fn(({ emails }) => ({ sentEmails: emails, failedEmails: [] }));
    await renderProjectSettings({
      rows: { team: [TEAM_OF_TWO] },
      operations: { 'invitations.send': sendInvitations },
    });
    await pressControl(/Invite people/);
    fireEvent.changeText(screen.getByLabelText('Email addresses'), 'Cy@example.test ');
    await pressControl('Bo Chen', 'checkbox');
    await pressControl('Send invitations');
    expect(sendInvitations).toHaveBeenCalledWith({
      projectId: PROJECT.id,
      emails: ['cy@example.test', TEAMMATE.email],
      role: 'editor',
    });
  });

  test('names an address whose mail failed', async () => {
    const sendInvitations = ({ emails }) => ({ sentEmails: [], failedEmails: emails });
    await renderProjectSettings({ operations: { 'invitations.send': sendInvitations } });
    await pressControl(/Invite people/);
    fireEvent.changeText(screen.getByLabelText('Email addresses'), 'cy@example.test');
    await pressControl('Send invitations');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('We couldn’t email cy@example.test.')
    );
  });

  test('opens a member’s page', async () => {
    const project = assignOwner(upsertMember(SHARED_PROJECT, USER.id, { role: 'viewer' }), 'bo');
    const { onNavigate } = await renderProjectSettings({ rows: { project: [project] } });
    await pressControl(/Bo Chen/);
    expect(onNavigate).toHaveBeenCalledWith('Person', { userId: 'bo' });
  });

  test('names an entry that is not an address', async () => {
    await renderProjectSettings();
    await pressControl(/Invite people/);
    fireEvent.changeText(screen.getByLabelText('Email addresses'), 'cy@example');
    await pressControl('Send invitations');
    expect(screen.getByText('“cy@example” isn’t an email address.')).toBeOnTheScreen();
  });

  test('offers an editor Leave instead of the owner’s actions', async () => {
    const project = assignOwner(upsertMember(SHARED_PROJECT, USER.id, { role: 'editor' }), 'bo');
    await renderProjectSettings({ rows: { project: [project] } });
    expect(await screen.findByRole('button', { name: /Leave project/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Invite people|Delete project|New client link/)).toBeNull();
  });
});

test('Team counts open invitations as seats', async () => {
  const operations = { 'teams.countSeats': () => ({ invitedCount: 1 }) };
  await renderScreen(TeamScreen, {
    params: { teamId: TEAM.id },
    rows: { team: [TEAM_OF_TWO] },
    operations,
  });
  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
});

test.each([
  ['offers the page of a member in a shared project', SHARED_PROJECT, 1],
  ['offers no page for a member in no shared project', PROJECT, 0],
])('Team %s', async (_name, project, expectedCount) => {
  await renderScreen(TeamScreen, {
    params: { teamId: TEAM.id },
    rows: { team: [TEAM_OF_TWO], project: [project] },
    operations: { 'teams.countSeats': () => ({ invitedCount: 0 }) },
  });
  await pressControl(/Bo Chen/);
  expect(screen.queryAllByText('See their work')).toHaveLength(expectedCount);
});

test('Invitations accepts an invitation by its project', async () => {
  const operations = {
    'auth.getVerification': () => ({ isVerified: true }),
    'invitations.listReceived': () => [INVITATION],
    'invitations.accept': jest.fn(),
  };
  await renderScreen(InvitationsScreen, { operations });
  await screen.findByText('Hiring');
  await pressControl('Accept');
  expect(operations['invitations.accept']).toHaveBeenCalledWith({ projectId: 'hiring' });
});

test('an invitation link warns when it was sent to another address', async () => {
  const operations = {
    'invitations.describeLink': () => ({ ...INVITATION, email: 'cy@example.test' }),
  };
  await renderScreen(InvitationLinkScreen, { params: { token: 'token' }, operations });
  expect(await screen.findByText(/This was sent to cy@example.test/)).toBeOnTheScreen();
});

test('a closed client link says so', async () => {
  const operations = { 'clientLinks.open': () => Promise.reject({ reason: 'client_link_closed' }) };
  await renderScreen(ClientLinkScreen, {
    params: { token: 'token' },
    operations,
    isSignedIn: false,
  });
  expect(await screen.findByText('This link is no longer active')).toBeOnTheScreen();
});
