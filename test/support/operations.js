import { getFunctionsUrl, getServiceUrl } from '../../dev/addresses.js';

const ACCOUNTS_URL = `${getServiceUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts`;

async function sendRequest(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`POST ${url} returned ${response.status}: ${text}`);
  }
  return { status: response.status, ...JSON.parse(text) };
}

async function requestIdToken(method, credentials) {
  const url = `${ACCOUNTS_URL}:${method}?key=test`;
  const { idToken, error } = await sendRequest(url, { ...credentials, returnSecureToken: true });
  if (error) throw new Error(`${method} failed: ${error.message}`);
  return idToken;
}

/** Rejects when Auth refuses the password. */
export function getIdToken({ email, password }) {
  return requestIdToken('signInWithPassword', { email, password });
}

/** Returns a caller for `callOperation`. */
export async function signInWithCustomToken(token) {
  return { idToken: await requestIdToken('signInWithCustomToken', { token }) };
}

/**
 * Calls the `api` function as `caller`: a user, an `{ idToken }`, or null for no session.
 * Returns `{ status, result }`, or `{ status, code, reason, details }` for a refusal.
 */
export async function callOperation(caller, operation, input) {
  const idToken = caller && (caller.idToken ?? (await getIdToken(caller)));
  const { status, result, error } = await sendRequest(
    `${getFunctionsUrl()}/api`,
    { data: { operation, input } },
    idToken && { Authorization: `Bearer ${idToken}` }
  );
  if (!error) return { status, result };

  const code = error.status.toLowerCase().replaceAll('_', '-');
  return { status, code, reason: error.details?.reason, details: error.details };
}
