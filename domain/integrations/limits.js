import { HOUR_MS, MINUTE_MS } from '../days.js';

const KILOBYTE = 1024;

/** Each public endpoint's body size, and its request rate for one address, token or chat user. */
export const ENDPOINT_LIMITS = {
  mail: { maxBodyBytes: 25 * KILOBYTE * KILOBYTE, rate: { limit: 120, windowMs: HOUR_MS } },
  calendar: { maxBodyBytes: 0, rate: { limit: 120, windowMs: HOUR_MS } },
  chat: { maxBodyBytes: 64 * KILOBYTE, rate: { limit: 30, windowMs: MINUTE_MS } },
  voice: { maxBodyBytes: 8 * KILOBYTE, rate: { limit: 30, windowMs: MINUTE_MS } },
};

/** The notes and comments of a text this long still fit one transaction. */
export const MAX_MAIL_TEXT_LENGTH = 400_000;
export const MAX_MAIL_FILE_COUNT = 20;

export const LINK_CODE_LIFETIME_MINUTES = 10;
export const MAX_URL_LENGTH = 2_000;
