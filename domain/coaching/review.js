import { DAY_MS } from '../days.js';
import { isOverdue } from '../tasks/deadlines.js';
import { isOpen } from '../tasks/states.js';

const STALE_AFTER_DAYS = 7;
const OLD_AFTER_DAYS = 30;

export function countDaysInQuadrant(task, now) {
  return Math.max(0, Math.floor((now - task.quadrantChangedAt) / DAY_MS));
}

// In review order. A task belongs to the first step that matches it.
const STEP_RULES = {
  overdue: (task, now) => task.quadrant === 1 && isOverdue(task, now),
  stale: (task, now) => task.quadrant === 1 && countDaysInQuadrant(task, now) >= STALE_AFTER_DAYS,
  undated: (task) => task.quadrant === 2 && task.deadline === null,
  undelegated: (task) => task.quadrant === 3,
  old: (task, now) => task.quadrant === 4 && countDaysInQuadrant(task, now) >= OLD_AFTER_DAYS,
};

export const REVIEW_STEPS = Object.keys(STEP_RULES);

/** A user reviews their open tasks, and the unassigned ones that they created. */
export function isReviewedBy(task, userId) {
  return isOpen(task) && (task.ownerId ?? task.createdBy) === userId;
}

/** Returns the step that asks about `task`, or undefined. Expects `isReviewedBy` to hold. */
export function getReviewStep(task, now) {
  return REVIEW_STEPS.find((step) => STEP_RULES[step](task, now));
}

/**
 * Returns `{ taskId, step }` in review order: by step, then the longest in its quadrant first.
 * In a resumed review, the tasks of the earlier `decisions` lead the steps that they were in.
 */
export function listReviewItems(tasks, now, decisions = []) {
  const decidedIds = new Set(decisions.map(({ taskId }) => taskId));
  const items = [
    ...decisions.map(({ taskId, step }) => ({ taskId, step })),
    ...tasks
      .filter(({ id }) => !decidedIds.has(id))
      .sort((a, b) => a.quadrantChangedAt - b.quadrantChangedAt)
      .map((task) => ({ taskId: task.id, step: getReviewStep(task, now) })),
  ];
  return REVIEW_STEPS.flatMap((step) => items.filter((item) => item.step === step));
}

export function isDecided(item, decisions) {
  return decisions.some(
    ({ taskId, step, skipsStep }) => taskId === item.taskId || (skipsStep && step === item.step)
  );
}
