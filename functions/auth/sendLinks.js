import { MINUTE_MS } from '../../domain/days.js';
import { sendMail } from '../core/mail.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createAuthLink } from './authLinks.js';
import {
  buildNoAccountMail,
  buildPasswordResetMail,
  buildSignInMail,
  buildVerificationMail,
} from './authMail.js';
import { findAuthUser } from './authUsers.js';

export const EMAIL_RATE_LIMIT = { limit: 5, windowMs: 15 * MINUTE_MS };

// A whole office can share one IP address.
const IP_RATE_LIMIT = { limit: 100, windowMs: 10 * MINUTE_MS };

async function enforceMailLimits(email, { ip, now }) {
  await enforceRateLimit(`authMail:ip:${ip}`, { ...IP_RATE_LIMIT, now });
  await enforceRateLimit(`authMail:email:${email}`, { ...EMAIL_RATE_LIMIT, now });
}

export async function sendSignInLink({ email }, context) {
  await enforceMailLimits(email, context);
  const url = await createAuthLink({ purpose: 'signIn', email }, context);
  await sendMail(context.config, { to: email, ...buildSignInMail(url) });
}

/** Does the same work for every address, so that neither response nor timing reveals an account. */
export async function sendPasswordReset({ email }, context) {
  await enforceMailLimits(email, context);
  const authUser = await findAuthUser({ email });
  const link = { purpose: 'resetPassword', email, userId: authUser?.uid };
  const url = await createAuthLink(link, context);
  const mail = authUser ? buildPasswordResetMail(url) : buildNoAccountMail(context.config.appUrl);
  await sendMail(context.config, { to: email, ...mail });
}

export async function sendVerification(_input, context) {
  const { uid, email } = await findAuthUser({ uid: context.userId });
  await enforceMailLimits(email, context);
  const url = await createAuthLink({ purpose: 'verifyEmail', email, userId: uid }, context);
  await sendMail(context.config, { to: email, ...buildVerificationMail(url) });
}
