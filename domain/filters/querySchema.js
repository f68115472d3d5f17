import * as z from 'zod/mini';

import { daySchema } from '../schemas.js';
import { QUADRANTS } from '../tasks/quadrants.js';
import { STATUSES } from '../tasks/states.js';
import { DEADLINE_RANGES } from './dueRange.js';
import { SORTS } from './sorts.js';

// In a module of its own, so that a screen with no filter to parse does not evaluate zod.
export const QUERY_FIELD_SCHEMAS = {
  text: z.string(),
  projectIds: z.array(z.string()),
  ownerIds: z.array(z.nullable(z.string())),
  statuses: z.array(z.enum(STATUSES)),
  quadrants: z.array(z.literal(QUADRANTS)),
  tags: z.array(z.string()),
  deadlineRange: z.enum(DEADLINE_RANGES),
  from: daySchema,
  to: daySchema,
  sort: z.enum(SORTS),
};
