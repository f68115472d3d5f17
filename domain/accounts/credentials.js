import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 200;

/** Parses to the trimmed, lower-case form that Firebase Auth stores. */
export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(MAX_EMAIL_LENGTH)),
  z.email()
);

export const passwordSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH), z.maxLength(MAX_PASSWORD_LENGTH));

/** Accepts any short string, so that a truncated link is reported as an invalid link. */
export const linkTokenSchema = z.string().check(z.maxLength(MAX_TOKEN_LENGTH));
