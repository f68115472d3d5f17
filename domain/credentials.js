import * as z from 'zod/mini';

import { nameSchema } from './schemas.js';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254)),
  z.email()
);
export const newPasswordSchema = z.string().check(z.minLength(MIN_PASSWORD_LENGTH));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1)),
});

export const signUpSchema = z.object({
  displayName: nameSchema.check(z.trim()),
  email: emailSchema,
  password: newPasswordSchema,
});
