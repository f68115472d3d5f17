import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import {
  callOperation,
  createProject,
  createTask,
  createUser,
  db,
  getIdToken,
  readRow,
  waitForDocument,
} from '../support/fixtures.js';

async function createLogin() {
  const login = { email: `${randomUUID()}@example.com`, password: 'a long password' };
  return { ...login, id: (await getAuth().createUser(login)).uid };
}

describe('opening an account', () => {
  const profile = {
    displayName: 'Ana Diaz',
    timezone: 'Europe/Madrid',
    region: 'ES',
    uses24HourClock: true,
    weekStart: 1,
  };

  test('creates a free profile and a team at the first call', async () => {
    const login = await createLogin();
    await callOperation(login, 'account.open', profile);

    const user = await readRow(`users/${login.id}`);
    expect(user).toMatchObject({ ...profile, email: login.email, plan: 'free' });
    expect(await readRow(`teams/${user.teamId}`)).toMatchObject({ memberIds: [login.id] });
  });

  test('keeps the name of an existing profile', async () => {
    const user = await createUser({ displayName: 'Ben Cole' });
    await callOperation(user, 'account.open', profile);

    expect((await readRow(`users/${user.id}`)).displayName).toBe('Ben Cole');
  });

  test('stores the device’s region and clock in a profile that has no clock field', async () => {
    const user = await createUser();
    await db.doc(`users/${user.id}`).update({ uses24HourClock: FieldValue.delete() });
    const locale = { region: 'US', uses24HourClock: false };
    await callOperation(user, 'account.open', locale);

    expect(await readRow(`users/${user.id}`)).toMatchObject({ ...locale, version: 2 });
  });

  test.each([{ region: 'GB', uses24HourClock: true }, {}])(
    'writes nothing when the device reports no other locale: %j',
    async (locale) => {
      const user = await createUser({ region: 'GB', uses24HourClock: true });
      await callOperation(user, 'account.open', locale);

      expect((await readRow(`users/${user.id}`)).version).toBe(user.version);
    }
  );

  test('is refused for the token of a deleted login', async () => {
    const login = await createLogin();
    const idToken = await getIdToken(login);
    await getAuth().deleteUser(login.id);

    expect(await callOperation({ idToken }, 'account.open', profile)).toMatchObject({
      status: 401,
    });
  });
});

test('a new display name reaches the member list of a project', async () => {
  const user = await createUser();
  const project = await createProject(user);
  await db.doc(`users/${user.id}`).update({ displayName: 'Renamed' });

  const { members } = await waitForDocument(
    `projects/${project.id}`,
    (row) => row.members[user.id].displayName !== user.displayName
  );
  expect(members[user.id]).toMatchObject({ displayName: 'Renamed', role: 'owner' });
});

test('a day deadline moves with the time zone of its assignee', async () => {
  const user = await createUser();
  const task = await createTask(await createProject(user), { dueDay: '2037-01-10' });
  await db.doc(`users/${user.id}`).update({ timezone: 'America/Los_Angeles' });

  const { deadline } = await waitForDocument(`tasks/${task.id}`, (row) => row.version === 2);
  expect(deadline).toBe(Date.parse('2037-01-11T08:00Z') - 1);
});
