import { HttpsError, onCall } from 'firebase-functions/https';

import { Refusal } from '../../domain/errors.js';
import { readRow } from './database.js';

/** Returns the caller's user row, which only an `isAccountOptional` operation can do without. */
async function authenticateCaller(auth, operation) {
  if (!auth) throw new Refusal('unauthenticated', 'signed_out');
  if (auth.token.clientLinkId) throw new Refusal('permission-denied', 'read_only');

  const user = await readRow(`users/${auth.uid}`);
  // ID tokens outlive a revoked session or a deleted account by up to an hour.
  const isRevoked = auth.token.auth_time < user?.sessionsValidFrom;
  if (isRevoked || !(user || operation.isAccountOptional)) {
    throw new Refusal('unauthenticated', 'session_expired');
  }
  return user;
}

async function runOperation(operations, { data, auth, rawRequest }) {
  const operation = operations.get(data?.operation);
  if (!operation) throw new Refusal('unimplemented', 'unknown_operation');

  const user = operation.isPublic ? undefined : await authenticateCaller(auth, operation);
  const parsed = operation.input.safeParse(data.input ?? {});
  if (!parsed.success) {
    const field = parsed.error.issues[0].path.join('.');
    throw new Refusal('invalid-argument', 'invalid_input', { field });
  }
  const caller = { userId: auth?.uid, user, token: auth?.token, ip: rawRequest.ip };
  return operation.run(parsed.data, { ...caller, now: Date.now() });
}

/** One callable serves every operation, so that they share warm instances. */
export function createApi(operations) {
  return onCall({ memory: '1GiB', timeoutSeconds: 300 }, async (request) => {
    try {
      return await runOperation(operations, request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new HttpsError(error.code, error.message, { ...error.details, reason: error.reason });
    }
  });
}
