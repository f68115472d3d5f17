import * as z from 'zod/mini';

import { createRequiredTextSchema } from '../schemas.js';

export const MAX_COACH_MESSAGE_LENGTH = 2_000;

/** The states in which a user cannot send another request. The others are closed and withdrawn. */
export const OPEN_REQUEST_STATES = ['sent', 'scheduled'];

export const coachRequestSchema = z.object({
  message: createRequiredTextSchema(MAX_COACH_MESSAGE_LENGTH),
});

export function isRequestOpen(request) {
  return OPEN_REQUEST_STATES.includes(request?.state);
}
