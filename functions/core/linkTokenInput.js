import * as z from 'zod/mini';

const MAX_TOKEN_LENGTH = 200;

/** Accepts any short string, so that a truncated link is reported as a link that does not work. */
export const linkTokenInput = z.object({ token: z.string().check(z.maxLength(MAX_TOKEN_LENGTH)) });
