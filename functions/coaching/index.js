import * as z from 'zod/mini';

import { coachRequestSchema } from '../../domain/coaching/coachRequests.js';
import { idSchema } from '../../domain/schemas.js';
import { requestCoach, withdrawCoachRequest } from './coachRequests.js';
import { listWebinars, setRegistration } from './webinars.js';

export function createCoachingFeature({ config }) {
  return {
    operations: {
      'coaching.listWebinars': { input: z.object({}), run: listWebinars },
      'coaching.setRegistration': {
        input: z.object({ webinarId: idSchema, isRegistered: z.boolean() }),
        run: setRegistration,
      },
      'coaching.requestCoach': {
        input: coachRequestSchema,
        run: (input, caller) => requestCoach(input, caller, config),
      },
      'coaching.withdrawRequest': {
        input: z.object({}),
        run: (_input, caller) => withdrawCoachRequest(caller, config),
      },
    },
  };
}
