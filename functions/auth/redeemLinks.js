import { getAuth } from 'firebase-admin/auth';

import { Refusal } from '../../domain/errors.js';
import { db } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';
import { createSecret } from '../core/secrets.js';
import { consumeAuthLink, requireAuthLink } from './authLinks.js';
import { findAuthUser } from './authUsers.js';
import { replacePassword, secureUnverifiedAccount } from './secureAccount.js';

async function buildSignInResult({ uid, emailVerified }) {
  return { customToken: await getAuth().createCustomToken(uid), wasSecured: !emailVerified };
}

/** Does not consume the link, so that a mail scanner can load its page. */
export async function describeLink(input, { now }) {
  const { email } = await requireAuthLink(input, now);
  return { email };
}

export async function redeemSignInLink({ token }, context) {
  const { email } = await consumeAuthLink({ token, purpose: 'signIn' }, context.now);
  const authUser =
    (await findAuthUser({ email })) ?? (await getAuth().createUser({ email, emailVerified: true }));
  // A random password removes the old one; unlinking the provider can also remove the address.
  if (!authUser.emailVerified) await secureUnverifiedAccount(authUser, createSecret(), context);
  return buildSignInResult(authUser);
}

export async function resetPassword({ token, password }, context) {
  const { email, userId } = await consumeAuthLink({ token, purpose: 'resetPassword' }, context.now);
  const authUser = await findAuthUser({ email });
  if (!authUser || authUser.uid !== userId) throw new Refusal('not-found', 'link_expired');

  if (authUser.emailVerified) await replacePassword(userId, password);
  else await secureUnverifiedAccount(authUser, password, context);
  await deleteMatches(db.collection('authLinks').where('email', '==', email));
  return buildSignInResult(authUser);
}

/** The caller holds both the session and the mailbox, so nothing is revoked. */
export async function verifyEmail({ token }, { userId, now }) {
  const linkKey = { token, purpose: 'verifyEmail' };
  const link = await requireAuthLink(linkKey, now);
  const authUser = await findAuthUser({ uid: userId });
  if (link.userId !== userId || link.email !== authUser.email) {
    throw new Refusal('failed-precondition', 'link_for_other_account');
  }
  await consumeAuthLink(linkKey, now);
  await getAuth().updateUser(userId, { emailVerified: true });
}
