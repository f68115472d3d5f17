import { getDayEnd } from '../../domain/days.js';
import { isOpen } from '../../domain/tasks/states.js';
import { db } from '../core/database.js';
import { queryByMember } from '../teams/teamRecords.js';
import { copyIntoMatches } from './copyIntoMatches.js';

const COPIED_FIELDS = { projects: ['displayName', 'timezone'], teams: ['displayName', 'email'] };

function updateMemberMaps(userId, collectionName) {
  const groups = queryByMember(collectionName, userId);
  return copyIntoMatches(`users/${userId}`, groups, (user, { members }) => {
    if (!members[userId]) return {};
    const fields = Object.fromEntries(
      COPIED_FIELDS[collectionName].map((name) => [name, user[name]])
    );
    return { members: { ...members, [userId]: { ...members[userId], ...fields } } };
  });
}

/** A day deadline ends in its assignee's time zone, so it moves with that zone. */
function updateDayDeadlines(userId) {
  const tasks = db
    .collection('tasks')
    .where('ownerId', '==', userId)
    .where('completedAt', '==', null);
  return copyIntoMatches(`users/${userId}`, tasks, (user, task) => {
    if (!task.dueDay || !isOpen(task) || task.ownerId !== userId) return {};
    const deadline = getDayEnd(task.dueDay, user.timezone);
    return deadline === task.deadline
      ? {}
      : { deadline, version: task.version + 1, updatedBy: userId };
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
