import * as z from 'zod/mini';

import { MINUTE_MS } from '../days.js';
import { MAX_COMMENT_LENGTH, MAX_TITLE_LENGTH } from '../limits.js';
import { createRequiredTextSchema, idSchema, nameSchema } from '../schemas.js';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** The file that the operator publishes. */
export const webinarFileSchema = z.strictObject({
  id: idSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  description: createRequiredTextSchema(MAX_COMMENT_LENGTH),
  host: nameSchema,
  startsAt: z.iso.datetime({ offset: true }),
  durationMinutes: z.int().check(z.gte(1), z.lte(24 * 60)),
  joinUrl: z.optional(httpsUrlSchema),
  recordingUrl: z.optional(httpsUrlSchema),
});

export function getWebinarEnd(webinar) {
  return webinar.startsAt + webinar.durationMinutes * MINUTE_MS;
}

/** `webinars` is sorted by `startsAt`. One that has ended is omitted until it has a recording. */
export function groupWebinars(webinars, now) {
  const hasEnded = (webinar) => getWebinarEnd(webinar) <= now;
  return {
    upcoming: webinars.filter((webinar) => !hasEnded(webinar)),
    recorded: webinars.filter((webinar) => hasEnded(webinar) && webinar.recordingUrl).reverse(),
  };
}
