import * as z from 'zod/mini';

import { daySchema, timeZoneSchema } from '../schemas.js';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'];
export const MAX_REPEAT_INTERVAL = 365;
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

export const repeatSchema = z.strictObject({
  unit: z.enum(REPEAT_UNITS),
  interval: z.int().check(z.gte(1), z.lte(MAX_REPEAT_INTERVAL)),
  from: z.enum(['deadline', 'completion']),
  // Weekly repeats only; 0 is Sunday. Without it, the deadline's own weekday repeats.
  weekdays: z.optional(
    z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1), z.maxLength(7))
  ),
  // The zone in which a timed series keeps its wall-clock time, whoever completes it.
  timeZone: z.optional(timeZoneSchema),
  // The intended values of the occurrence on `day`, where a short month or a DST gap shifted them.
  anchor: z.optional(
    z.strictObject({
      day: daySchema,
      dayOfMonth: z.optional(z.int().check(z.gte(1), z.lte(31))),
      time: z.optional(z.iso.time({ precision: -1 })),
    })
  ),
});

export function isWorkingWeek({ interval, weekdays = [] }) {
  return (
    interval === 1 &&
    weekdays.length === WORKING_WEEKDAYS.length &&
    WORKING_WEEKDAYS.every((weekday) => weekdays.includes(weekday))
  );
}
