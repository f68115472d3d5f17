import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { Refusal } from '../../domain/errors.js';
import { nameSchema, timeZoneSchema } from '../../domain/schemas.js';
import { buildOwnTeam, buildUser, getDefaultDisplayName } from '../../domain/users.js';
import { findAuthUser } from '../auth/authUsers.js';
import { db, readRow, stampFields } from '../core/database.js';

const LOCALE_FIELDS = ['region', 'uses24HourClock'];

async function createAccount(profile, { userId, now }) {
  // The token of a deleted account stays valid for an hour, and must not bring the account back.
  const authUser = await findAuthUser({ uid: userId });
  if (!authUser?.email) throw new Refusal('unauthenticated', 'session_expired');

  const { email } = authUser;
  const displayName = profile.displayName ?? getDefaultDisplayName(email);
  const user = buildUser({ ...profile, id: userId, email, displayName }, now);
  // Sessions can have been revoked before the user document existed.
  const sessionsValidFrom = new Date(authUser.tokensValidAfterTime ?? 0).getTime() / 1000;
  await db.runTransaction(async (transaction) => {
    if (await readRow(`users/${userId}`, transaction)) return;
    transaction.set(db.doc(`users/${userId}`), stampFields({ ...user, sessionsValidFrom }));
    transaction.set(db.doc(`teams/${user.teamId}`), stampFields(buildOwnTeam(user, now)));
  });
}

/** Dates in notifications and in chat and voice replies follow the device that connected last. */
async function updateLocale(user, profile) {
  const changedEntries = LOCALE_FIELDS.map((name) => [name, profile[name]]).filter(
    ([name, value]) => value !== null && value !== user[name]
  );
  if (changedEntries.length === 0) return;
  const fields = { ...Object.fromEntries(changedEntries), version: FieldValue.increment(1) };
  await db.doc(`users/${user.id}`).update(stampFields(fields));
}

/** A device's first call on each connection: creates a new account, and tells the server's time. */
export const openAccount = {
  isAccountOptional: true,
  // These are only defaults, so a bad value must not keep the device from connecting.
  input: z.object({
    displayName: z.catch(z.nullish(nameSchema), null),
    timezone: z.catch(timeZoneSchema, 'UTC'),
    weekStart: z.catch(z.int().check(z.gte(0), z.lte(6)), 1),
    region: z.catch(z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/))), null),
    uses24HourClock: z.catch(z.nullable(z.boolean()), null),
  }),

  async run(profile, caller) {
    if (caller.user) await updateLocale(caller.user, profile);
    else await createAccount(profile, caller);
    return { now: caller.now };
  },
};
