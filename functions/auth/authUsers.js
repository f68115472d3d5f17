import { getAuth } from 'firebase-admin/auth';

/** `identifier` is `{ uid }` or `{ email }`. Resolves to undefined if no Auth user matches. */
export async function findAuthUser(identifier) {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0];
}

/** Reads the Auth record, because an ID token's `email_verified` claim can be an hour old. */
export async function getVerifiedEmail(userId) {
  const authUser = await findAuthUser({ uid: userId });
  return authUser?.emailVerified ? authUser.email : null;
}

/** Idempotent: a user that does not exist is not an error. */
export async function deleteAuthUser(userId) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
