import { isRequestOpen } from '../../domain/coaching/coachRequests.js';
import { DAY_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { db, readRow, stampFields } from '../core/database.js';
import { sendMail } from '../core/mail.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { requirePersonalPro } from './access.js';

const DAILY_REQUEST_LIMIT = 5;

// A user has one request at a time, so its id is their user id.
const getRequestPath = (userId) => `coachRequests/${userId}`;

function sendOperatorMail(config, user, { subject, body }) {
  return sendMail(config, {
    to: config.operatorEmail,
    replyTo: user.email,
    subject,
    text: [
      `From: ${user.displayName} <${user.email}>`,
      `Time zone: ${user.timezone}`,
      `Request: ${user.id}`,
      '',
      body,
    ].join('\n'),
  });
}

export async function requestCoach({ message }, caller, config) {
  const { userId, user, now } = caller;
  await requirePersonalPro(caller);
  if (!config.operatorEmail) throw new Refusal('failed-precondition', 'coach_unavailable');
  if (isRequestOpen(await readRow(getRequestPath(userId)))) {
    throw new Refusal('failed-precondition', 'coach_request_open');
  }
  await enforceRateLimit(`coach:${userId}`, { limit: DAILY_REQUEST_LIMIT, windowMs: DAY_MS, now });

  // The mail goes first, so that the state never reads "sent" for a request that nobody received.
  const subject = `Coach request from ${user.displayName}`;
  await sendOperatorMail(config, user, { subject, body: message });
  const request = { userId, message, state: 'sent', note: null, createdAt: now };
  await db.doc(getRequestPath(userId)).set(stampFields(request));
}

export async function withdrawCoachRequest({ userId, user }, config) {
  const request = await readRow(getRequestPath(userId));
  if (!isRequestOpen(request)) return;

  const subject = `Coach request withdrawn by ${user.displayName}`;
  await sendOperatorMail(config, user, { subject, body: request.message });
  await db.doc(getRequestPath(userId)).update(stampFields({ state: 'withdrawn', note: null }));
}
