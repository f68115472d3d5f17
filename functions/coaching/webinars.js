import { getWebinarEnd, groupWebinars } from '../../domain/coaching/webinars.js';
import { Refusal } from '../../domain/errors.js';
import { db, readRow, readRows } from '../core/database.js';
import { requirePersonalPro } from './access.js';

export async function listWebinars(_input, caller) {
  await requirePersonalPro(caller);
  const [webinars, registrations] = await Promise.all([
    readRows(db.collection('webinars').orderBy('startsAt')),
    readRows(db.collection('webinarRegistrations').where('userId', '==', caller.userId)),
  ]);
  const registeredIds = new Set(registrations.map(({ webinarId }) => webinarId));
  const rows = webinars.map((webinar) => {
    const isRegistered = registeredIds.has(webinar.id);
    return { ...webinar, isRegistered, joinUrl: isRegistered ? webinar.joinUrl : null };
  });
  return groupWebinars(rows, caller.now);
}

export async function setRegistration({ webinarId, isRegistered }, caller) {
  const { userId, now } = caller;
  const reference = db.doc(`webinarRegistrations/${webinarId}:${userId}`);
  if (!isRegistered) {
    await reference.delete();
    return;
  }
  await requirePersonalPro(caller);
  await db.runTransaction(async (transaction) => {
    const webinar = await readRow(`webinars/${webinarId}`, transaction);
    if (!webinar || getWebinarEnd(webinar) <= now) {
      throw new Refusal('failed-precondition', 'webinar_closed');
    }
    transaction.set(reference, { webinarId, userId, createdAt: now });
  });
}
