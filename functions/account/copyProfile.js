import { FieldPath } from 'firebase-admin/firestore';

import { getDayEnd } from '../../domain/days.js';
import { isOpen } from '../../domain/tasks/states.js';
import { db, readRow, readRows, stamp } from '../core/database.js';

const COPIED_FIELDS = { projects: ['displayName', 'timezone'], teams: ['displayName', 'email'] };

// Events arrive in any order, so each transaction copies the current profile, not the event's.
function updateMemberMaps(userId, collectionName) {
  const query = db.collection(collectionName).where('memberIds', 'array-contains', userId);
  return db.runTransaction(async (transaction) => {
    const user = await readRow(`users/${userId}`, transaction);
    if (!user) return;
    const pathsAndValues = COPIED_FIELDS[collectionName].flatMap((name) => [
      new FieldPath('members', userId, name),
      user[name],
    ]);
    const { updatedAt } = stamp({});
    for (const { ref } of (await transaction.get(query)).docs) {
      transaction.update(ref, 'updatedAt', updatedAt, ...pathsAndValues);
    }
  });
}

/** A day deadline ends in its assignee's time zone, so it moves with that zone. */
function updateDayDeadlines(userId) {
  const query = db
    .collection('tasks')
    .where('ownerId', '==', userId)
    .where('completedAt', '==', null);
  return db.runTransaction(async (transaction) => {
    const user = await readRow(`users/${userId}`, transaction);
    const tasks = user ? await readRows(query, transaction) : [];
    for (const task of tasks.filter((row) => row.dueDay && isOpen(row))) {
      const deadline = getDayEnd(task.dueDay, user.timezone);
      if (deadline === task.deadline) continue;
      const fields = { deadline, version: task.version + 1, updatedBy: userId };
      transaction.update(db.doc(`tasks/${task.id}`), stamp(fields));
    }
  });
}

/** Teammates cannot read a user document, so projects and teams hold copies of its fields. */
export async function copyProfile({ before, after }) {
  const hasChanged = (name) => before[name] !== after[name];
  for (const [collectionName, fieldNames] of Object.entries(COPIED_FIELDS)) {
    if (fieldNames.some(hasChanged)) await updateMemberMaps(after.id, collectionName);
  }
  if (hasChanged('timezone')) await updateDayDeadlines(after.id);
}
