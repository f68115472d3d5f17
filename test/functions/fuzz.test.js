import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { BRIDGE_SECRET, getFunctionsUrl } from '../../dev/addresses.js';
import { CHAT_PROVIDERS } from '../../domain/integrations/records.js';
import { callOperation, createProject, createUser, readRow } from '../support/fixtures.js';
import {
  assertProperty,
  chatText,
  generateText,
  notesText,
  quickAddText,
  rawMail,
} from '../support/fuzz.js';
import {
  connectBot,
  enableIntegration,
  linkChatUser,
  sendChatRequest,
} from '../support/integrations.js';

const RUN_COUNT = 8;
// What is left of an emoji that a length limit has cut in two.
const HALF_EMOJI = '🎯'.slice(0, 1);

let user, project;

beforeEach(async () => {
  user = await createUser();
  project = await createProject(user);
});

/** Requires one of `statuses` from `sendRequest(input)`. A longer run also meets the rate limit. */
function assertStatuses(arbitrary, sendRequest, statuses) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    expect([...statuses, 429]).toContain((await sendRequest(input)).status);
  });
  return assertProperty(property, RUN_COUNT);
}

function sendTaskCreation(fields, entityId = randomUUID()) {
  const payload = { ...fields, projectId: project.id };
  const change = { entity: 'task', kind: 'create', deviceId: 'phone', createdAt: Date.now() };
  return callOperation(user, 'changes.apply', { changes: [{ ...change, entityId, payload }] });
}

function sendDictation(credential, text) {
  const headers = { Authorization: credential.value, 'Content-Type': 'application/json' };
  return fetch(credential.addUrl, { method: 'POST', headers, body: JSON.stringify({ text }) });
}

test('a change is applied or refused as invalid', () =>
  assertStatuses(
    generateText(['word', '.', '`'], 3),
    (text) => sendTaskCreation({ title: text, tags: { [text]: true } }),
    [200, 400]
  ));

test('half an emoji in a change is stored as a replacement character', async () => {
  const taskId = randomUUID();
  await sendTaskCreation({ title: `Aim ${HALF_EMOJI}`, tags: { [HALF_EMOJI]: true } }, taskId);

  expect(await readRow(`tasks/${taskId}`)).toMatchObject({ title: 'Aim \uFFFD', tags: ['\uFFFD'] });
});

test('an uploaded file is imported or refused', () => {
  const csvText = fc
    .tuple(quickAddText, quickAddText, notesText)
    .map((cells) => `Title,Due,Notes,Tags,Project,Comments\n${cells.join()}`);
  function sendFile(text) {
    const file = { fileName: 'Tasks.csv', base64: Buffer.from(text).toString('base64') };
    return callOperation(user, 'transfer.importFile', { ...file, teamId: user.teamId });
  }
  return assertStatuses(csvText, sendFile, [200, 400]);
});

test('a dictation makes a task or is refused as empty', async () => {
  const credential = await enableIntegration(user, 'voice');
  await assertStatuses(quickAddText, (text) => sendDictation(credential, text), [200, 400]);
});

test.each(CHAT_PROVIDERS)('a %s command gets a reply', async (provider) => {
  const bot = await connectBot(user, provider);
  await linkChatUser(bot, user);
  const sendCommand = (text) => sendChatRequest(bot, { senderId: `chat-${user.id}`, text });
  await assertStatuses(chatText, sendCommand, [200]);
});

test('a malformed mail is accepted', async () => {
  const credential = await enableIntegration(user, 'email_in');
  const headers = {
    Authorization: `Bearer ${BRIDGE_SECRET}`,
    'Content-Type': 'application/octet-stream',
    'X-Envelope-To': credential.value,
  };
  const sendMail = (body) =>
    fetch(`${getFunctionsUrl()}/connect/mail/messages`, { method: 'POST', headers, body });
  await assertStatuses(rawMail, sendMail, [204]);
});
