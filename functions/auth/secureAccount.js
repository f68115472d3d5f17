import { setTimeout as delay } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { revokeClientLinks } from '../clientLinks/revokeClientLinks.js';
import { db, readRow, stampFields } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';
import { sendMail } from '../core/mail.js';
import { removeUserIntegrations } from '../integrations/cleanup.js';
import { deleteInvitations } from '../teams/invitationRecords.js';
import { buildAccountSecuredMail } from './authMail.js';

async function revokeSessions(userId) {
  // `auth_time` has one-second resolution. The cut-off is the next whole second, so no existing
  // token passes it, and the delay makes the caller's new session begin after it.
  const sessionsValidFrom = Math.floor(Date.now() / 1000) + 1;
  if (await readRow(`users/${userId}`)) {
    await db.doc(`users/${userId}`).update(stampFields({ sessionsValidFrom }));
  }
  await delay(Math.max(0, sessionsValidFrom * 1000 - Date.now()) + 1);
  await getAuth().revokeRefreshTokens(userId);
  await deleteMatches(db.collection('pushTokens').where('userId', '==', userId));
}

/** Sets the password and signs the user out on every device. */
export async function replacePassword(userId, password) {
  await getAuth().updateUser(userId, { password });
  await revokeSessions(userId);
}

/** Invalidates every secret that `userId` has issued. */
export async function revokeIssuedSecrets(userId, now) {
  await Promise.all([
    removeUserIntegrations(userId),
    deleteInvitations('invitedBy', userId),
    revokeClientLinks('createdBy', userId, now),
  ]);
}

/**
 * Anyone can register another person's address with a password. When the mailbox is first proved
 * without that password, whoever registered it must lose every means of access.
 */
export async function secureUnverifiedAccount({ uid, email }, password, { config, now }) {
  await replacePassword(uid, password);
  await revokeIssuedSecrets(uid, now);
  // Set last, so that the next link repeats the steps above after an interruption.
  await getAuth().updateUser(uid, { emailVerified: true });
  // The link is already consumed and the app shows the same notice, so a failure is only logged.
  await sendMail(config, { to: email, ...buildAccountSecuredMail(config.appUrl) }).catch((error) =>
    logger.error(`Failed to send the account-secured mail to user ${uid}`, error)
  );
}
