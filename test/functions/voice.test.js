import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { hashSecret } from '../../functions/core/secrets.js';
import { removeUserIntegrations } from '../../functions/integrations/cleanup.js';
import { createProject, createTasks, createUser, db } from '../support/fixtures.js';
import { enableIntegration } from '../support/integrations.js';

let user, credential;

function requestAdd(text) {
  const headers = { Authorization: credential.value, 'Content-Type': 'application/json' };
  return fetch(credential.addUrl, { method: 'POST', headers, body: JSON.stringify({ text }) });
}

beforeEach(async () => {
  user = await createUser({ timezone: 'Asia/Singapore' });
  credential = await enableIntegration(user, 'voice');
});

test('adds a dictated task in the user’s time zone, and says so', async () => {
  const response = await requestAdd('Call the printer tomorrow at 3 pm');
  expect(await response.text()).toBe('Added Call the printer to Inbox, due tomorrow at 15:00.');
});

test('says what is due', async () => {
  await createTasks(await createProject(user), [
    { title: 'Pay rent', ownerId: user.id, dueDay: '2020-01-01' },
    { title: 'Renew passport', ownerId: user.id, dueDay: '2099-01-01' },
  ]);
  const response = await fetch(credential.dueUrl, { headers: { Authorization: credential.value } });
  expect(await response.text()).toBe('1 task is overdue: Pay rent.');
});

test('answers empty dictation with a sentence', async () => {
  expect(await (await requestAdd(' ')).text()).toBe('I did not hear a task to add.');
});

test('answers 413 past the size limit', async () => {
  expect((await requestAdd('a'.repeat(ENDPOINT_LIMITS.voice.maxBodyBytes))).status).toBe(413);
});

test('answers 429 with Retry-After past the rate limit', async () => {
  const counter = { count: ENDPOINT_LIMITS.voice.rate.limit, expiresAt: Date.now() + 600_000 };
  await db.doc(`rateLimits/${hashSecret(`voice:${user.id}`)}`).set(counter);
  const response = await requestAdd('One more');
  expect([response.status, response.headers.has('Retry-After')]).toEqual([429, true]);
});

test('answers 401 once the user’s secrets are revoked', async () => {
  await removeUserIntegrations(user.id);
  expect((await requestAdd('Call Kim')).status).toBe(401);
});
