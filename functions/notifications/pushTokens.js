import * as z from 'zod/mini';

import { Refusal } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { db } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';

const tokenInput = z.object({ token: z.string().check(z.minLength(1), z.maxLength(4096)) });

// One document per token: a device receives the pushes of the last account that registered it.
function getRegistrationRef(token) {
  return db.doc(`pushTokens/${hashSecret(token)}`);
}

// Comparing `userId` keeps a delayed request from removing the next account's registration.
function removeRegistration({ token, userId }) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getRegistrationRef(token));
    if (snapshot.get('userId') === userId) transaction.delete(snapshot.ref);
  });
}

export function createTokenOperations(push) {
  return {
    'notifications.registerToken': {
      input: tokenInput,
      run: async ({ token }, { userId }) => {
        if (!push) throw new Refusal('failed-precondition', 'push_unavailable');
        await getRegistrationRef(token).set({ userId, token });
      },
    },
    // Public because it runs after sign-out. Possession of the token is the authorization.
    'notifications.unregisterToken': {
      input: z.extend(tokenInput, { userId: idSchema }),
      isPublic: true,
      run: removeRegistration,
    },
  };
}
