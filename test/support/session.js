import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { getServiceUrl, PROJECT_ID } from '../../dev/addresses.js';

export const API_KEY = 'demo-api-key';
const SESSION_STORAGE_KEY = `firebase:authUser:${API_KEY}:[DEFAULT]`;

const auth = initializeAuth(initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY }, 'sessions'));
connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });

export async function submitSignInForm(page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens `path` as `user`. Storing the session first saves the form and a second page load. */
export async function signIn(page, { email, password }, path = '/') {
  const { user } = await signInWithEmailAndPassword(auth, email, password);

  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(({ key, session }) => localStorage.setItem(key, session), {
    key: SESSION_STORAGE_KEY,
    session: JSON.stringify(user),
  });
  await page.goto(path);
}
