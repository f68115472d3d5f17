import * as z from 'zod/mini';

import { OPEN_REQUEST_STATES } from '../../domain/coaching/coachRequests.js';
import { webinarFileSchema } from '../../domain/coaching/webinars.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';

// These functions run with the operator's credentials, from scripts/coaching.js. None is an operation.

const OPERATOR_STATES = ['scheduled', 'closed'];

const queryRegistrations = (webinarId) =>
  db.collection('webinarRegistrations').where('webinarId', '==', webinarId);

async function requireRow(path) {
  const row = await readRow(path);
  if (!row) throw new Error(`Document ${path} does not exist`);
  return row;
}

/** Creates the webinar, or replaces the one with the same `id` and keeps its registrations. */
export async function publishWebinar(fields) {
  const parsed = webinarFileSchema.safeParse(fields);
  if (!parsed.success) throw new Error(`Invalid webinar:\n${z.prettifyError(parsed.error)}`);

  const webinar = { joinUrl: null, recordingUrl: null, ...parsed.data };
  await db
    .doc(`webinars/${webinar.id}`)
    .set(stampFields({ ...webinar, startsAt: Date.parse(webinar.startsAt) }));
  return webinar.id;
}

export async function removeWebinar(webinarId) {
  await requireRow(`webinars/${webinarId}`);
  await db.doc(`webinars/${webinarId}`).delete();
  await deleteMatches(queryRegistrations(webinarId));
}

export async function listAttendees(webinarId) {
  await requireRow(`webinars/${webinarId}`);
  const registrations = await readRows(queryRegistrations(webinarId));
  const users = await Promise.all(registrations.map(({ userId }) => readRow(`users/${userId}`)));
  return users.filter(Boolean).map(({ displayName, email }) => ({ displayName, email }));
}

export function listOpenRequests() {
  return readRows(db.collection('coachRequests').where('state', 'in', OPEN_REQUEST_STATES));
}

/** `note` is shown to the user beside the state. */
export async function updateCoachRequest(requestId, state, note = null) {
  if (!OPERATOR_STATES.includes(state)) {
    throw new Error(`state must be one of ${OPERATOR_STATES.join(', ')}; received "${state}"`);
  }
  await requireRow(`coachRequests/${requestId}`);
  await db.doc(`coachRequests/${requestId}`).update(stampFields({ state, note }));
}
