import { emailSchema } from '../credentials.js';

export const INVITATION_ROLES = ['editor', 'viewer'];
export const INVITATION_LIFETIME_DAYS = 14;
export const MAX_INVITATION_BATCH_SIZE = 100;

export function isInvitationOpen(invitation, now) {
  return invitation.expiresAt > now;
}

// Mail clients copy recipients as `Name <address>`, with quotes around a name that has a comma.
const NAMED_ADDRESS_PATTERN = /(?:"[^"]*"\s*|(?:^|[\s,;])[^<>@,;"\n]*)<([^<>]*)>/g;

/** Splits typed or pasted `text` into distinct addresses and the entries that are not addresses. */
export function parseEmailList(text) {
  const entries = text
    .replace(NAMED_ADDRESS_PATTERN, ' $1 ')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((entry) => ({ entry, email: emailSchema.safeParse(entry).data }));
  return {
    emails: [...new Set(entries.map(({ email }) => email).filter(Boolean))],
    invalidEntries: entries.filter(({ email }) => !email).map(({ entry }) => entry),
  };
}
