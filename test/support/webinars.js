import '../../dev/emulatorEnvironment.js';

import { randomUUID } from 'node:crypto';

import { publishWebinar, removeWebinar } from '../../functions/coaching/operator.js';

const createdIds = [];

/** The fields of a webinar file. All tests share the webinar list, so the title is unique. */
function buildWebinarFile(overrides) {
  const id = randomUUID();
  return {
    id,
    title: `Webinar ${id}`,
    description: 'Bring your own matrix.',
    host: 'Noor Haddad',
    startsAt: '2099-07-01T10:00:00+02:00',
    durationMinutes: 45,
    joinUrl: 'https://example.com/live',
    ...overrides,
  };
}

export async function createWebinar(overrides) {
  const file = buildWebinarFile(overrides);
  createdIds.push(await publishWebinar(file));
  return file;
}

export async function removeCreatedWebinars() {
  await Promise.all(createdIds.splice(0).map((id) => removeWebinar(id)));
}
