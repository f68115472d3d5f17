import { listTaskEvents } from '../../domain/notifications/events.js';
import { onRowWritten } from '../core/triggers.js';
import { createTokenOperations } from './pushTokens.js';
import { scheduleReminderCheck, sendDueReminders } from './reminders.js';
import { expireNotifications, retractFromNonMembers } from './retractNotifications.js';
import { handleCommentWritten, sendTaskEvents } from './taskEvents.js';

async function retractFromRemovedMembers({ before, after }) {
  if (!before) return;
  const removedIds = before.memberIds.filter((userId) => !after?.memberIds.includes(userId));
  // A member can have rejoined before a late trigger runs, so the current membership decides.
  await retractFromNonMembers(before.id, removedIds);
}

export function createNotificationsFeature({ push }) {
  return {
    operations: createTokenOperations(push),
    functions: {
      notifyOnComment: onRowWritten('tasks/{taskId}/comments/{commentId}', (write) =>
        handleCommentWritten(push, write, Date.now())
      ),
      retractOnMemberRemoval: onRowWritten('projects/{projectId}', retractFromRemovedMembers),
    },
    jobs: {
      sendDueReminders: (now) => sendDueReminders(push, now),
      expireNotifications,
    },
    onTaskWritten: async ({ before, after }) => {
      await Promise.all([
        sendTaskEvents(push, listTaskEvents(before, after), after, Date.now()),
        scheduleReminderCheck(before, after),
      ]);
    },
  };
}
