import { DAY_MS } from '../days.js';
import { isOpen } from '../tasks/states.js';

const URGENCY_WINDOW_DAYS = 3;

/** The urgent quadrant of the same importance as each non-urgent one. */
export const URGENT_COUNTERPARTS = { 2: 1, 4: 3 };

// Every occurrence of such a habit is created inside the window, so the mark would never clear.
function isFrequentRepeat(repeat) {
  if (repeat?.unit === 'day') return repeat.interval <= URGENCY_WINDOW_DAYS;
  if (!repeat?.weekdays) return false;
  return (repeat.interval * 7) / repeat.weekdays.length <= URGENCY_WINDOW_DAYS;
}

/** A dismissal applies to one deadline, so moving the deadline enables the mark again. */
export function isBecomingUrgent(task, now) {
  return (
    task.quadrant in URGENT_COUNTERPARTS &&
    isOpen(task) &&
    task.deadline !== null &&
    task.deadline - now <= URGENCY_WINDOW_DAYS * DAY_MS &&
    task.urgencyDismissedFor !== task.deadline &&
    !isFrequentRepeat(task.repeat)
  );
}
