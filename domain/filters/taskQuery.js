import * as z from 'zod/mini';

import { addDaysToDay } from '../days.js';
import { getPeriod } from '../reports/periods.js';
import { daySchema } from '../schemas.js';
import { isOverdue } from '../tasks/deadlines.js';
import { QUADRANTS } from '../tasks/quadrants.js';
import { STATUSES } from '../tasks/states.js';
import { createDueRangeFilter } from './dueRange.js';
import { SORTS } from './sorts.js';

// A query stores the name of a relative range, so that a saved "this week" stays this week.
export const DEADLINE_RANGES = [
  'overdue',
  'today',
  'thisWeek',
  'next7Days',
  'thisMonth',
  'none',
  'custom',
];

const createListSchema = (itemSchema) => z.catch(z.array(itemSchema), []);

// An empty list matches every task. In `ownerIds`, null stands for tasks with no owner.
const querySchema = z.object({
  text: z.catch(z.string(), ''),
  projectIds: createListSchema(z.string()),
  ownerIds: createListSchema(z.nullable(z.string())),
  statuses: createListSchema(z.enum(STATUSES)),
  quadrants: createListSchema(z.literal(QUADRANTS)),
  tags: createListSchema(z.string()),
  deadlineRange: z.catch(z.enum(DEADLINE_RANGES), null),
  from: z.catch(daySchema, null),
  to: z.catch(daySchema, null),
  sort: z.catch(z.enum(SORTS), 'deadline'),
});

export const EMPTY_QUERY = querySchema.parse({});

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
    return querySchema.parse(JSON.parse(json));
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
