import { addDaysToDay } from '../days.js';
import { getPeriod } from '../reports/periods.js';
import { isOverdue } from '../tasks/deadlines.js';
import { createDueRangeFilter } from './dueRange.js';
import { QUERY_FIELD_SCHEMAS } from './querySchema.js';

// An empty list matches every task. In `ownerIds`, null stands for tasks with no owner.
export const EMPTY_QUERY = {
  text: '',
  projectIds: [],
  ownerIds: [],
  statuses: [],
  quadrants: [],
  tags: [],
  deadlineRange: null,
  from: null,
  to: null,
  sort: 'deadline',
};

/** Returns JSON with only the fields of `query` that differ from EMPTY_QUERY. */
export function serializeQuery(query) {
  const changedFields = Object.keys(EMPTY_QUERY).filter(
    (field) => JSON.stringify(query[field]) !== JSON.stringify(EMPTY_QUERY[field])
  );
  return JSON.stringify(query, changedFields);
}

/** Parses `json` from a URL or a saved filter. An invalid field takes its default. */
export function parseQuery(json) {
  try {
    const values = JSON.parse(json);
    const entries = Object.entries(QUERY_FIELD_SCHEMAS).map(([field, schema]) => [
      field,
      schema.safeParse(values[field]).data ?? EMPTY_QUERY[field],
    ]);
    return Object.fromEntries(entries);
  } catch {
    return EMPTY_QUERY;
  }
}

export function clearQueryFilters({ text, sort }) {
  return { ...EMPTY_QUERY, text, sort };
}

export function countActiveFilters({
  projectIds,
  ownerIds,
  statuses,
  quadrants,
  tags,
  deadlineRange,
}) {
  const activeLists = [projectIds, ownerIds, statuses, quadrants, tags].filter(
    (list) => list.length > 0
  );
  return activeLists.length + (deadlineRange ? 1 : 0);
}

function getDayRange(query, { today, timeZone, weekStart }) {
  if (query.deadlineRange === 'custom') return query;
  if (query.deadlineRange === 'next7Days') return { from: today, to: addDaysToDay(today, 7) };
  const unit = { today: 'day', thisWeek: 'week', thisMonth: 'month' }[query.deadlineRange];
  const { firstDay, lastDay } = getPeriod({ unit, day: today, timeZone, weekStart });
  return { from: firstDay, to: lastDay };
}

function createDeadlineFilter(query, context) {
  if (!query.deadlineRange) return () => true;
  if (query.deadlineRange === 'none') return (task) => task.deadline === null;
  if (query.deadlineRange === 'overdue') return (task) => isOverdue(task, context.now);
  return createDueRangeFilter(getDayRange(query, context), context.timeZone);
}

const allowsValue = (list, value) => list.length === 0 || list.includes(value);

/**
 * Returns a predicate for the filters of `query`; its text is matched by searchTasks.
 * `context` is `{ now, today, timeZone, weekStart }`.
 */
export function createTaskFilter(query, context) {
  const matchesDeadline = createDeadlineFilter(query, context);
  return (task) =>
    allowsValue(query.projectIds, task.projectId) &&
    allowsValue(query.ownerIds, task.ownerId) &&
    allowsValue(query.statuses, task.status) &&
    allowsValue(query.quadrants, task.quadrant) &&
    (query.tags.length === 0 || query.tags.some((tag) => task.tags.includes(tag))) &&
    matchesDeadline(task);
}
