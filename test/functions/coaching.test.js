import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ID } from '../../dev/addresses.js';
import {
  listAttendees,
  publishWebinar,
  updateCoachRequest,
} from '../../functions/coaching/operator.js';
import {
  addTeamMembers,
  callOperation,
  createUser,
  makePro,
  readMail,
  readRow,
} from '../support/fixtures.js';
import { createWebinar, removeCreatedWebinars } from '../support/webinars.js';

const OPERATOR_EMAIL = 'operator@fourmost.test';
const ENDED = { startsAt: '2020-01-01T10:00:00Z', recordingUrl: 'https://example.com/recording' };

async function createProUser(plan) {
  const user = await createUser({ displayName: randomUUID() });
  await makePro(user, plan);
  return user;
}

async function findWebinar(user, group, webinarId) {
  const { result } = await callOperation(user, 'coaching.listWebinars', {});
  return result[group].find(({ id }) => id === webinarId);
}

const setRegistration = (user, webinar, isRegistered) =>
  callOperation(user, 'coaching.setRegistration', { webinarId: webinar.id, isRegistered });

const requestCoach = (user) =>
  callOperation(user, 'coaching.requestCoach', { message: 'Help me plan' });

afterEach(removeCreatedWebinars);

describe('Pro access', () => {
  test.each([
    ['coaching.listWebinars', {}],
    ['coaching.setRegistration', { webinarId: 'any', isRegistered: true }],
    ['coaching.requestCoach', { message: 'Help me plan' }],
  ])('%s refuses a free user', async (operation, input) => {
    expect(await callOperation(await createUser(), operation, input)).toMatchObject({
      reason: 'pro_required',
    });
  });

  test('ends when Pro lapses', async () => {
    const user = await createProUser({ proExpiresAt: Date.now() - 1 });
    expect(await requestCoach(user)).toMatchObject({ reason: 'pro_required' });
  });

  test("follows membership of another user's Pro team", async () => {
    const [owner, member] = await Promise.all([createProUser(), createUser()]);
    await addTeamMembers(owner, [member]);
    expect(await callOperation(member, 'coaching.listWebinars', {})).toMatchObject({ status: 200 });
  });
});

describe('webinars', () => {
  let user;
  beforeAll(async () => {
    user = await createProUser();
  });

  test('registration reveals the join link', async () => {
    const webinar = await createWebinar();
    await setRegistration(user, webinar, true);
    expect(await findWebinar(user, 'upcoming', webinar.id)).toMatchObject({
      isRegistered: true,
      joinUrl: webinar.joinUrl,
    });
  });

  test('cancelling hides the join link again', async () => {
    const webinar = await createWebinar();
    await setRegistration(user, webinar, true);
    await setRegistration(user, webinar, false);
    expect(await findWebinar(user, 'upcoming', webinar.id)).toMatchObject({
      isRegistered: false,
      joinUrl: null,
    });
  });

  test('an ended webinar is listed with its recording', async () => {
    const webinar = await createWebinar(ENDED);
    expect(await findWebinar(user, 'recorded', webinar.id)).toMatchObject({
      recordingUrl: ENDED.recordingUrl,
    });
  });

  test('an ended webinar refuses registration', async () => {
    expect(await setRegistration(user, await createWebinar(ENDED), true)).toMatchObject({
      reason: 'webinar_closed',
    });
  });

  test('publishing again keeps the attendees', async () => {
    const webinar = await createWebinar();
    await setRegistration(user, webinar, true);
    await publishWebinar({ ...webinar, durationMinutes: 60 });
    expect(await listAttendees(webinar.id)).toMatchObject([{ email: user.email }]);
  });

  test.each([
    ['joinUrl', 'javascript:alert(1)'],
    ['startsAt', '2099-07-01T10:00:00'],
  ])('publishing rejects %s "%s"', async (field, value) => {
    await expect(createWebinar({ [field]: value })).rejects.toThrow(field);
  });

  test("the operator's command publishes a file that starts with a byte order mark", async () => {
    const webinar = await createWebinar();
    const directory = await mkdtemp(path.join(tmpdir(), 'webinar-'));
    const filePath = path.join(directory, 'webinar.json');
    await writeFile(filePath, `\uFEFF${JSON.stringify({ ...webinar, host: 'Zoë Martin' })}`);

    await promisify(execFile)(
      process.execPath,
      [path.join(__dirname, '../../scripts/coaching.js'), 'publish', filePath],
      {
        env: { ...process.env, GOOGLE_CLOUD_PROJECT: PROJECT_ID },
      }
    );
    await rm(directory, { recursive: true });

    expect(await readRow(`webinars/${webinar.id}`)).toMatchObject({ host: 'Zoë Martin' });
  });
});

describe('coach requests', () => {
  let user;
  beforeEach(async () => {
    user = await createProUser();
    await requestCoach(user);
  });

  test("reach the operator by mail, with the user's address for the reply", async () => {
    const mail = await readMail(OPERATOR_EMAIL, { subject: user.displayName });
    expect(mail).toMatchObject({
      text: expect.stringContaining('Help me plan'),
      replyTo: [{ address: user.email }],
    });
  });

  test('are limited to one open request', async () => {
    expect(await requestCoach(user)).toMatchObject({ reason: 'coach_request_open' });
  });

  test('can be sent again after a withdrawal', async () => {
    await callOperation(user, 'coaching.withdrawRequest', {});
    expect(await requestCoach(user)).toMatchObject({ status: 200 });
  });

  test("take the operator's state and note", async () => {
    await updateCoachRequest(user.id, 'scheduled', 'Tuesday at 10:00');
    expect(await readRow(`coachRequests/${user.id}`)).toMatchObject({
      state: 'scheduled',
      note: 'Tuesday at 10:00',
    });
  });
});
