import { GrpcStatus } from 'firebase-admin/firestore';

import {
  getNextCheckTime,
  getReminderEvent,
  getReminderRecipientId,
  isCheckCurrent,
  planReminderCheck,
} from '../../domain/notifications/reminders.js';
import { db, readRow } from '../core/database.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { sendTaskEvents } from './taskEvents.js';

const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

export async function scheduleReminderCheck(before, after) {
  const check = planReminderCheck(before, after);
  if (!check) return;
  const { id, ...fields } = check;
  await db.doc(`reminderChecks/${id}`).set(fields);
}

async function sendReminder(push, task, now) {
  const recipient = await readRow(`users/${getReminderRecipientId(task)}`);
  const event = recipient && getReminderEvent(task, recipient.reminderLeadHours, now);
  if (event) await sendTaskEvents(push, [event], task, now);
}

// The precondition yields to an overlapping sweep, or to a trigger that has re-enqueued the check.
async function advanceCheck(snapshot, checkAt) {
  const precondition = { lastUpdateTime: snapshot.updateTime };
  try {
    if (checkAt === null) await snapshot.ref.delete(precondition);
    else await snapshot.ref.update({ checkAt }, precondition);
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) throw error;
  }
}

async function processCheck(push, snapshot, now) {
  const check = snapshot.data();
  const task = await readRow(`tasks/${check.taskId}`);
  if (!isCheckCurrent(check, task)) {
    await advanceCheck(snapshot, null);
    return;
  }
  await sendReminder(push, task, now);
  await advanceCheck(snapshot, getNextCheckTime(task.deadline, now));
}

/** Reads only the checks that are due at `now`, so the cost is independent of the task count. */
export async function sendDueReminders(push, now) {
  const dueChecks = db.collection('reminderChecks').where('checkAt', '<=', now).orderBy('checkAt');
  await forEachDocument(dueChecks, (snapshot) => processCheck(push, snapshot, now));
}
