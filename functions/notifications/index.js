import { listTaskEvents } from '../../domain/notifications/events.js';
import { readRow } from '../core/database.js';
import { onRowWritten } from '../core/triggers.js';
import { createTokenOperations } from './pushTokens.js';
import { scheduleReminderCheck, sendDueReminders } from './reminders.js';
import { expireNotifications, retractNotifications } from './retractNotifications.js';
import { handleCommentWritten, sendTaskEvents } from './taskEvents.js';

// Notifications quote task titles and comments, which a former member must not keep.
async function retractFromRemovedMembers({ before, after }) {
  if (!before) return;
  const removedIds = before.memberIds.filter((userId) => !after?.memberIds.includes(userId));
  if (removedIds.length === 0) return;
  // A member can have rejoined before a late trigger runs.
  const project = await readRow(`projects/${before.id}`);
  await Promise.all(
    removedIds
      .filter((userId) => !project?.memberIds.includes(userId))
      .map((userId) => retractNotifications({ userId, projectId: before.id }))
  );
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
