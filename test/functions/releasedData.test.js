import { getFunctionsUrl } from '../../dev/addresses.js';
import { createServer } from '../../functions/createFunctions.js';
import { sendChanges } from '../../src/services/firebase/sendChanges.js';
import BACKUP from '../releasedData/format1/backup.json';
import STORED_VALUES from '../releasedData/format1/device.json';
import DOCUMENTS from '../releasedData/format1/documents.json';
import { createUser, db, readRow, readRows } from '../support/fixtures.js';
import { createChatSender, sendThroughBridge } from '../support/integrations.js';
import { openDatabaseAs } from '../support/rulesEnvironment.js';

const USER_ID = 'release1-ana';
// The stored subscription, invitation and Trash have not expired at this time.
const UPGRADE_TIME = Date.parse('2027-01-09T09:00Z');
// What the release gave its user. The documents hold only their hashes.
const SECRETS = {
  invitation: '1b37cac905ec471b30a4a0aacf82512b',
  clientLink: '406c141072e6749acb97d239ca8d5a54',
  mail: 'dfbee58875bb1aa410ee4f0dadb23e05',
  calendar: '6705bc8b42268cc3049301193f25f4f5',
  voice: '45c0a5273060f367a288d7c17ab2b443',
};
const CONNECT_URL = `${getFunctionsUrl()}/connect`;

const { operations } = createServer({});
const taskQuery = db.collection('tasks').where('createdBy', '==', USER_ID);

const readTitles = async () => (await readRows(taskQuery)).map(({ title }) => title);

async function runOperation(name, input, userId = USER_ID) {
  const caller = { userId, user: await readRow(`users/${userId}`), token: {}, now: UPGRADE_TIME };
  const operation = operations.get(name);
  return operation.run(operation.input.parse(input), caller);
}

/** The stored ids are fixed, so this first removes what an earlier test or run added. */
async function restoreDocuments() {
  for (const { ref } of (await taskQuery.get()).docs) await db.recursiveDelete(ref);
  const batch = db.batch().delete(db.doc('projects/release1-offsite'));
  for (const [path, fields] of Object.entries(DOCUMENTS)) {
    const timestampFields = fields.updatedAt && { updatedAt: new Date(fields.updatedAt.timestamp) };
    batch.set(db.doc(path), { ...fields, ...timestampFields });
  }
  await batch.commit();
}

describe('reading stored documents', () => {
  beforeAll(restoreDocuments);

  test('the export has everything that the release exported', async () => {
    const { account, projectIds } = await runOperation('transfer.exportAccount', {});
    const projects = await Promise.all(
      projectIds.map((projectId) => runOperation('transfer.exportProject', { projectId }))
    );

    expect({ ...account, projects }).toMatchObject({ ...BACKUP, exportedAt: UPGRADE_TIME });
  });

  test('a client link opens its project', async () => {
    expect(await runOperation('clientLinks.open', { token: SECRETS.clientLink })).toMatchObject({
      projectId: 'release1-launch',
      includesDiscussion: true,
    });
  });

  test('the calendar feed answers at its URL', async () => {
    const response = await fetch(`${CONNECT_URL}/calendar/${SECRETS.calendar}.ics`);

    expect(await response.text()).toContain('BEGIN:VCALENDAR');
  });
});

describe('writing to stored documents', () => {
  beforeAll(restoreDocuments);

  test('the server accepts a stored queue', async () => {
    const changes = Object.entries(STORED_VALUES)
      .filter(([key]) => key.includes('/queue/'))
      .map(([, value]) => JSON.parse(value))
      .filter(({ refusal }) => !refusal);
    const { results } = await runOperation('changes.apply', { changes });

    expect(results.filter(({ refusal }) => !refusal)).toHaveLength(5);
  });

  test.each([
    ['task', 'tasks/release1-venue', { title: 'Renamed' }],
    ['project', 'projects/release1-home', { name: 'Renamed' }],
    ['savedFilter', 'savedFilters/release1-filter', { name: 'Renamed' }],
    ['user', `users/${USER_ID}`, { notifyOverdue: false }],
  ])('the rules accept a direct write to a stored %s', async (entity, path, payload) => {
    const rows = {
      project: await readRow('projects/release1-launch'),
      [entity]: await readRow(path),
    };
    const target = { entity, entityId: rows[entity].id, kind: 'update' };
    const change = { ...target, payload, deviceId: 'phone', sequence: 1, createdAt: Date.now() };
    const context = { actorId: USER_ID, now: Date.now(), read: (name) => rows[name] };
    // Without `callOperation`, a write that the rules deny cannot fall back to the server.
    const connection = { db: openDatabaseAs({ sub: USER_ID, auth_time: UPGRADE_TIME / 1000 }) };
    await sendChanges(connection, [change], context);

    expect(await readRow(path)).toMatchObject(payload);
  });

  test('a mailed invitation admits its holder', async () => {
    const invitee = await createUser();
    await runOperation('invitations.accept', { token: SECRETS.invitation }, invitee.id);

    expect((await readRow('projects/release1-launch')).members[invitee.id].role).toBe('editor');
  });

  test('the email-in address adds a task', async () => {
    await sendThroughBridge({ to: `${SECRETS.mail}@in.fourmost.test`, subject: 'Mailed task' });

    expect(await readTitles()).toContain('Mailed task');
  });

  test('the voice token adds a task', async () => {
    const headers = {
      Authorization: `Bearer ${SECRETS.voice}`,
      'Content-Type': 'application/json',
    };
    const body = JSON.stringify({ text: 'Dictated task' });
    await fetch(`${CONNECT_URL}/voice/add`, { method: 'POST', headers, body });

    expect(await readTitles()).toContain('Dictated task');
  });

  test('the linked chat account adds a task', async () => {
    const bot = { provider: 'slack', requestUrl: `${CONNECT_URL}/chat/slack-${USER_ID}` };
    await createChatSender(bot, `chat-${USER_ID}`)('add Chat task');

    expect(await readTitles()).toContain('Chat task');
  });
});
