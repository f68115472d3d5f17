import ICAL from 'ical.js';

import { callOperation, createProject, createTasks, createUser, db } from '../support/fixtures.js';
import { enableIntegration } from '../support/integrations.js';

const dueDay = '2031-01-31';

let owner, editor, project, tasks;

async function fetchTitles(url) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar
    .getAllSubcomponents('vevent')
    .map((event) => event.getFirstPropertyValue('summary'))
    .sort();
}

const enableFeed = async (projectId) =>
  (await enableIntegration(editor, 'calendar_feed', projectId)).value;

beforeEach(async () => {
  [owner, editor] = await Promise.all([createUser(), createUser()]);
  project = await createProject(owner, { editors: [editor] });
  tasks = await createTasks(project, [
    { title: 'Mine', ownerId: editor.id, dueDay },
    { title: 'Theirs', ownerId: owner.id, dueDay },
  ]);
});

test('a personal feed holds only the user’s open, dated tasks', async () => {
  await createTasks(project, [
    { title: 'Undated', ownerId: editor.id },
    { title: 'Done', ownerId: editor.id, dueDay, status: 'done' },
    { title: 'Deleted', ownerId: editor.id, dueDay, deletedAt: Date.now() },
  ]);
  expect(await fetchTitles(await enableFeed())).toEqual(['Mine']);
});

test('a project feed holds every member’s tasks', async () => {
  expect(await fetchTitles(await enableFeed(project.id))).toEqual(['Mine', 'Theirs']);
});

test('the ETag matches until a task changes', async () => {
  const url = await enableFeed();
  const headers = { 'If-None-Match': (await fetch(url)).headers.get('ETag') };
  expect((await fetch(url, { headers })).status).toBe(304);
  await db.doc(`tasks/${tasks[0].id}`).update({ title: 'Renamed' });
  expect((await fetch(url, { headers })).status).toBe(200);
});

test('rotation replaces the URL', async () => {
  const oldUrl = await enableFeed();
  const { result } = await callOperation(editor, 'integrations.rotate', { kind: 'calendar_feed' });
  expect((await fetch(oldUrl)).status).toBe(404);
  expect(await fetchTitles(result.credential.value)).toEqual(['Mine']);
});

test('losing access ends a project feed', async () => {
  const url = await enableFeed(project.id);
  const members = { [owner.id]: project.members[owner.id] };
  await db.doc(`projects/${project.id}`).update({ members, memberIds: [owner.id] });
  expect((await fetch(url)).status).toBe(404);
});

test('a non-member cannot enable a project’s feed', async () => {
  const input = { kind: 'calendar_feed', projectId: project.id };
  expect(await callOperation(await createUser(), 'integrations.enable', input)).toMatchObject({
    status: 403,
  });
});

test('the stored record does not contain the secret', async () => {
  const [secret] = /[0-9a-f]{32}/.exec(await enableFeed());
  const record = (await db.doc(`integrations/${editor.id}-calendar_feed`).get()).data();
  expect(record).toMatchObject({ enabled: true });
  expect(JSON.stringify(record)).not.toContain(secret);
});
