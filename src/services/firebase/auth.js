import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { throwServiceError } from './errors';

const toAccount = (user) => user && { userId: user.uid, email: user.email };
const readAccount = (request) => request.then(({ user }) => toAccount(user), throwServiceError);

export function createAuthService(auth) {
  return {
    watchUser: (onChange) => onAuthStateChanged(auth, (user) => onChange(toAccount(user))),
    signIn: ({ email, password }) => readAccount(signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ email, password }) =>
      readAccount(createUserWithEmailAndPassword(auth, email, password)),
    signInWithToken: (token) => readAccount(signInWithCustomToken(auth, token)),
    signOut: () => signOut(auth),
  };
}
