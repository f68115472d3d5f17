import * as z from 'zod/mini';

import { isValidTimeZone } from './days.js';
import { MAX_NAME_LENGTH } from './limits.js';

// The start of the year 9999: later instants have no 'YYYY-MM-DD' day in some zones.
const MAX_INSTANT = 253_370_764_800_000;

/** zod's `maxLength` counts code points; the limits count UTF-16 code units. */
export function createTextSchema(maxLength) {
  return z.string().check(z.refine((text) => text.length <= maxLength));
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).check(z.regex(/\S/));
}

/** A document id. It cannot contain '/', so it is safe in a path. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w~-]{0,199}$/));
export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const daySchema = z.iso.date().check(z.regex(/^[12]/));
export const instantSchema = z.int().check(z.gte(0), z.lte(MAX_INSTANT));
export const timeZoneSchema = z.string().check(z.maxLength(64), z.refine(isValidTimeZone));
