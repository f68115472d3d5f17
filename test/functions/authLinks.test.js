import { MINUTE_MS } from '../../domain/days.js';
import { createAuthLink, LINK_LIFETIME_MINUTES } from '../../functions/auth/authLinks.js';
import { findAuthUser } from '../../functions/auth/authUsers.js';
import { EMAIL_RATE_LIMIT } from '../../functions/auth/sendLinks.js';
import {
  callOperation,
  createProject,
  createUser,
  db,
  getIdToken,
  makePro,
  readMail,
  readRows,
  signInWithCustomToken,
} from '../support/fixtures.js';
import { createClientLink, createEmail, getLinkToken, readMailedToken } from '../support/teams.js';

const NEW_PASSWORD = 'a new password';

async function createToken(purpose, { id, email }, now = Date.now()) {
  return getLinkToken(await createAuthLink({ purpose, email, userId: id }, { config: {}, now }));
}

const redeemToken = (token) => callOperation(null, 'auth.redeemSignInLink', { token });
const signInByLink = async (user) => redeemToken(await createToken('signIn', user));
const startSession = async (user) => ({ idToken: await getIdToken(user) });

async function resetPassword(user, password = NEW_PASSWORD) {
  const token = await createToken('resetPassword', user);
  return callOperation(null, 'auth.resetPassword', { token, password });
}

describe.each(['auth.sendSignInLink', 'auth.sendPasswordReset'])('%s', (operation) => {
  test('responds identically for a known and an unknown address', async () => {
    const { email } = await createUser();
    const knownResponse = await callOperation(null, operation, { email });
    expect(knownResponse.status).toBe(200);
    expect(await callOperation(null, operation, { email: createEmail() })).toEqual(knownResponse);
  });
});

describe('sign-in link', () => {
  test('creates a verified account for a new address', async () => {
    const email = createEmail();
    await callOperation(null, 'auth.sendSignInLink', { email: ` ${email.toUpperCase()}` });
    const { result } = await redeemToken(await readMailedToken(email));
    const session = await signInWithCustomToken(result.customToken);

    expect((await callOperation(session, 'account.open', {})).status).toBe(200);
    expect(await findAuthUser({ email })).toMatchObject({ emailVerified: true });
  });

  test('is rate-limited for each address', async () => {
    const input = { email: createEmail() };
    for (let index = 0; index < EMAIL_RATE_LIMIT.limit; index += 1) {
      expect((await callOperation(null, 'auth.sendSignInLink', input)).status).toBe(200);
    }
    expect((await callOperation(null, 'auth.sendSignInLink', input)).reason).toBe(
      'too_many_requests'
    );
  });

  test('is stored without its token', async () => {
    const email = createEmail();
    const token = await createToken('signIn', { email });
    const links = await readRows(db.collection('authLinks').where('email', '==', email));
    expect(links).toHaveLength(1);
    expect(JSON.stringify(links)).not.toContain(token);
  });

  test('is not consumed by loading its page', async () => {
    const user = await createUser();
    const token = await createToken('signIn', user);
    const { result } = await callOperation(null, 'auth.describeLink', { token, purpose: 'signIn' });
    expect(result).toEqual({ email: user.email });
    expect((await redeemToken(token)).status).toBe(200);
  });

  test('is redeemed by only one of two concurrent requests', async () => {
    const token = await createToken('signIn', await createUser());
    const responses = await Promise.all([redeemToken(token), redeemToken(token)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  test('expires', async () => {
    const issuedAt = Date.now() - LINK_LIFETIME_MINUTES.signIn * MINUTE_MS;
    const token = await createToken('signIn', await createUser(), issuedAt);
    expect((await redeemToken(token)).reason).toBe('link_expired');
  });

  test('rejects a token issued for another purpose', async () => {
    const token = await createToken('verifyEmail', await createUser());
    expect((await redeemToken(token)).reason).toBe('link_expired');
  });

  test('keeps the password of a verified account', async () => {
    const user = await createUser();
    expect((await signInByLink(user)).result.wasSecured).toBe(false);
    await expect(getIdToken(user)).resolves.toBeTruthy();
  });
});

describe.each([
  ['a sign-in link', signInByLink],
  ['a password reset', resetPassword],
])('when %s first proves the mailbox', (_name, proveMailbox) => {
  let user;
  let oldSession;
  let newSession;
  let clientLink;

  beforeAll(async () => {
    user = await createUser({ emailVerified: false });
    await makePro(user);
    clientLink = await createClientLink(user, await createProject(user));
    await callOperation(user, 'notifications.registerToken', { token: user.id });
    await db.collection('integrations').add({ userId: user.id, kind: 'calendar_feed' });
    oldSession = await startSession(user);
    newSession = await signInWithCustomToken((await proveMailbox(user)).result.customToken);
  });

  test('the old password is rejected', async () => {
    await expect(getIdToken(user)).rejects.toThrow('INVALID_PASSWORD');
  });

  test('the old session is rejected', async () => {
    expect((await callOperation(oldSession, 'account.open', {})).reason).toBe('session_expired');
  });

  test('the new session has a verified address', async () => {
    expect((await callOperation(newSession, 'auth.getVerification', {})).result).toEqual({
      isVerified: true,
    });
  });

  test.each(['integrations', 'pushTokens'])('its %s are deleted', async (collectionName) => {
    expect(await readRows(db.collection(collectionName).where('userId', '==', user.id))).toEqual(
      []
    );
  });

  test('its client links are revoked', async () => {
    expect(
      (await callOperation(null, 'clientLinks.open', { token: clientLink.token })).reason
    ).toBe('client_link_closed');
  });

  test('the user is told by mail', async () => {
    expect((await readMail(user.email, { subject: /secured/ })).text).toContain('old password');
  });
});

describe('password reset', () => {
  test('sets the password through the mailed link', async () => {
    const { email } = await createUser();
    await callOperation(null, 'auth.sendPasswordReset', { email });
    await callOperation(null, 'auth.resetPassword', {
      token: await readMailedToken(email),
      password: NEW_PASSWORD,
    });
    await expect(getIdToken({ email, password: NEW_PASSWORD })).resolves.toBeTruthy();
  });

  test('revokes the sessions of a verified account', async () => {
    const user = await createUser();
    const oldSession = await startSession(user);
    await resetPassword(user);
    expect((await callOperation(oldSession, 'account.open', {})).reason).toBe('session_expired');
  });

  test('rejects a short password', async () => {
    expect((await resetPassword(await createUser(), 'short')).reason).toBe('invalid_input');
  });
});

describe('address verification', () => {
  test('verifies the address and keeps the password', async () => {
    const user = await createUser({ emailVerified: false });
    await callOperation(user, 'auth.sendVerification', {});
    await callOperation(user, 'auth.verifyEmail', { token: await readMailedToken(user.email) });
    expect((await callOperation(user, 'auth.getVerification', {})).result).toEqual({
      isVerified: true,
    });
  });

  test('rejects the session of another user', async () => {
    const token = await createToken('verifyEmail', await createUser({ emailVerified: false }));
    const response = await callOperation(await createUser(), 'auth.verifyEmail', { token });
    expect(response.reason).toBe('link_for_other_account');
  });
});
