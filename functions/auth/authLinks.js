import { MINUTE_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { db, readRow } from '../core/database.js';
import { createSecret, hashSecret } from '../core/secrets.js';

export const LINK_LIFETIME_MINUTES = { signIn: 15, resetPassword: 60, verifyEmail: 24 * 60 };

const LINK_PATHS = {
  signIn: 'sign-in-link',
  resetPassword: 'reset-password',
  verifyEmail: 'verify-email',
};

const getLinkPath = (token) => `authLinks/${hashSecret(token)}`;

/** Stores a single-use link, keyed by its token's hash, and returns its URL. */
export async function createAuthLink({ purpose, email, userId = null }, { config, now }) {
  const token = createSecret();
  const expiresAt = now + LINK_LIFETIME_MINUTES[purpose] * MINUTE_MS;
  await db.doc(getLinkPath(token)).create({ purpose, email, userId, expiresAt });
  return `${config.appUrl}/${LINK_PATHS[purpose]}/${token}`;
}

export async function requireAuthLink({ token, purpose }, now, transaction) {
  const link = await readRow(getLinkPath(token), transaction);
  if (link?.purpose !== purpose || link.expiresAt <= now) {
    throw new Refusal('not-found', 'link_expired');
  }
  return link;
}

/** Deletes the link in a transaction, so that only one concurrent caller receives it. */
export function consumeAuthLink({ token, purpose }, now) {
  return db.runTransaction(async (transaction) => {
    const link = await requireAuthLink({ token, purpose }, now, transaction);
    transaction.delete(db.doc(getLinkPath(token)));
    return link;
  });
}
