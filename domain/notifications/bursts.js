import { MINUTE_MS } from '../days.js';

// A burst is one user's notifications of one type within one window, as a bulk edit causes.
// Its first alerts (pushes or desktop notifications) are individual, and its last is a summary.
export const BURST_WINDOW_MS = MINUTE_MS;
export const MAX_BURST_ALERT_COUNT = 4;
export const SUMMARY_TYPE = 'summary';

// Comments and invitations are written one at a time, so they form no bursts.
const SUMMARY_TITLES = {
  assigned: 'More tasks were assigned to you',
  completed: 'More tasks that you assigned are done',
  due_soon: 'More of your tasks are due soon',
  overdue: 'More of your tasks are overdue',
};

/** Returns the key that the notifications of one burst share, or null if `type` forms no bursts. */
export function getBurstKey({ userId, type, createdAt }) {
  if (!SUMMARY_TITLES[type]) return null;
  return `${userId}:${type}:${Math.floor(createdAt / BURST_WINDOW_MS)}`;
}

/** Returns the alert for the `notification` at `burstIndex`, or null once the summary is sent. */
export function getBurstAlert(notification, burstIndex) {
  if (burstIndex >= MAX_BURST_ALERT_COUNT) return null;
  if (burstIndex < MAX_BURST_ALERT_COUNT - 1) return notification;
  return {
    id: notification.id,
    userId: notification.userId,
    type: SUMMARY_TYPE,
    title: SUMMARY_TITLES[notification.type],
    body: 'Open Notifications to see them all.',
    taskId: null,
    projectId: null,
  };
}
