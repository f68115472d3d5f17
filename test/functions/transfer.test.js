import { tmpdir } from 'node:os';

import { createDevServices } from '../../dev/functions/services.js';
import { createServer } from '../../functions/createFunctions.js';
import {
  addTeamMembers,
  callOperation,
  createComment,
  createProject,
  createTasks,
  createUser,
  db,
  makePro,
  readRow,
  readRows,
} from '../support/fixtures.js';

const CSV = [
  'Title,Priority,Owner,Due,Completed at,Comment',
  'Plan,High,Ben,2020-03-25,,Soon',
  'Ship,Low,Ben,2020-03-26,2020-03-27T09:00Z,',
].join('\n');

const queryByProject = (collection, projectId) =>
  db.collection(collection).where('projectId', '==', projectId);
const readTasks = (projectId) => readRows(queryByProject('tasks', projectId));

function callImport(user, { text = CSV, ...choices } = {}) {
  const file = { fileName: 'Launch.csv', base64: Buffer.from(text).toString('base64') };
  return callOperation(user, 'transfer.importFile', { ...file, teamId: user.teamId, ...choices });
}

async function importProject(user, options) {
  return (await callImport(user, options)).result.projects[0].id;
}

async function importWithTeammate() {
  const [user, teammate] = await Promise.all([createUser(), createUser()]);
  await addTeamMembers(user, [teammate]);
  const projectId = await importProject(user, { people: [{ name: 'Ben', memberId: teammate.id }] });
  return { teammate, projectId };
}

describe('importing a dependency', () => {
  const text = 'Title,Blocked By\nPlan,\nShip,Plan';

  test('links the tasks on Pro', async () => {
    const user = await createUser();
    await makePro(user);
    const [blocker, task] = await readTasks(await importProject(user, { text }));
    expect(task).toMatchObject({ blockedBy: [blocker.id], notes: '' });
  });

  test('writes it in the notes on the free plan', async () => {
    const [, task] = await readTasks(await importProject(await createUser(), { text }));
    expect(task).toMatchObject({ blockedBy: [], notes: '- Waits on: Plan' });
  });
});

describe('importing a file', () => {
  test('stores the importer’s tasks in the chosen quadrants', async () => {
    const user = await createUser();
    const projectId = await importProject(user, { priorities: [{ name: 'Low', quadrant: 3 }] });
    expect(await readTasks(projectId)).toMatchObject([
      { title: 'Plan', quadrant: 1, createdBy: user.id },
      { title: 'Ship', quadrant: 3, createdBy: user.id },
    ]);
  });

  test('a finished task is done at its own time', async () => {
    const [, task] = await readTasks(await importProject(await createUser()));
    expect(task).toMatchObject({ status: 'done', completedAt: Date.parse('2020-03-27T09:00Z') });
  });

  test('a chosen teammate becomes an editor', async () => {
    const { teammate, projectId } = await importWithTeammate();
    expect(await readRow(`projects/${projectId}`)).toMatchObject({
      visibility: 'shared',
      members: { [teammate.id]: { role: 'editor' } },
    });
  });

  test('assigned tasks with past deadlines cause no notification or reminder', async () => {
    const { projectId } = await importWithTeammate();
    const tasks = await readTasks(projectId);
    const { handleTaskWrite } = createServer(createDevServices(tmpdir()));
    await Promise.all(tasks.map((after) => handleTaskWrite({ after })));

    const checks = db.collection('reminderChecks').where(
      'taskId',
      'in',
      tasks.map(({ id }) => id)
    );
    expect(await readRows(queryByProject('notifications', projectId))).toEqual([]);
    expect(await readRows(checks)).toEqual([]);
  });

  test('a person outside the team cannot be given tasks', async () => {
    const [user, stranger] = await Promise.all([createUser(), createUser()]);
    const reply = await callImport(user, { people: [{ name: 'Ben', memberId: stranger.id }] });
    expect(reply.reason).toBe('assignee_unavailable');
  });

  test('an ambiguous date is refused until the order is given', async () => {
    const reply = await callImport(await createUser(), { text: 'Title,Due\nPlan,03/04/2027' });
    expect(reply).toMatchObject({ reason: 'ambiguous_date', details: { line: 2 } });
  });

  test('a second run adds what is missing and keeps edits', async () => {
    const user = await createUser();
    const [first, second] = await readTasks(await importProject(user));
    await db.doc(`tasks/${first.id}`).update({ title: 'Edited' });
    await db.doc(`tasks/${second.id}`).delete();

    expect(await readTasks(await importProject(user))).toMatchObject([
      { title: 'Edited' },
      { title: 'Ship' },
    ]);
  });

  test('overlapping runs store each task once', async () => {
    const user = await createUser();
    await Promise.all([importProject(user), importProject(user)]);
    expect(await readRows(db.collection('tasks').where('createdBy', '==', user.id))).toHaveLength(
      2
    );
  });

  test('works again after its project was deleted', async () => {
    const user = await createUser();
    const projectId = await importProject(user);
    await callOperation(user, 'projects.delete', { projectId, name: 'Launch' });

    const nextProjectId = await importProject(user);
    expect(nextProjectId).not.toBe(projectId);
    expect(await readTasks(nextProjectId)).toHaveLength(2);
  });
});

test('a retried paste adds its lines once', async () => {
  const user = await createUser();
  const project = await createProject(user);
  const input = { projectId: project.id, pasteId: 'paste', text: '- One\n- Two', quadrant: 3 };
  await callOperation(user, 'transfer.importLines', input);
  await callOperation(user, 'transfer.importLines', input);
  expect(await readTasks(project.id)).toMatchObject([
    { title: 'One', quadrant: 3 },
    { title: 'Two' },
  ]);
});

describe('exporting', () => {
  async function exportProject(user, projectId) {
    return (await callOperation(user, 'transfer.exportProject', { projectId })).result;
  }

  test('a free account’s export imports back to an equal project', async () => {
    const user = await createUser();
    const [task] = await createTasks(await createProject(user), [
      { title: 'Łódź', ownerId: user.id, dueDay: '2020-03-25', tags: ['trip'] },
    ]);
    await createComment(task, user, { body: 'Booked' });
    const { account, projectIds } = (await callOperation(user, 'transfer.exportAccount')).result;
    const original = await exportProject(user, projectIds[0]);

    const projectId = await importProject(user, {
      text: JSON.stringify({ ...account, projects: [original] }),
      people: [{ name: user.displayName, memberId: user.id }],
    });

    const expectedTask = { ...original.tasks[0], id: expect.any(String) };
    expect(expectedTask.comments).toHaveLength(1);
    expect(await exportProject(user, projectId)).toEqual({ ...original, tasks: [expectedTask] });
  });

  test('CSV needs Pro', async () => {
    const user = await createUser();
    const projectIds = [(await createProject(user)).id];
    expect((await callOperation(user, 'transfer.exportCsv', { projectIds })).reason).toBe(
      'pro_required'
    );
  });

  test('a search’s CSV has its tasks in order, without those of free teams', async () => {
    const [user, freeOwner] = await Promise.all([createUser(), createUser()]);
    const projects = [
      await createProject(user),
      await createProject(freeOwner, { viewers: [user] }),
    ];
    const [first, , third] = await createTasks(projects[0], [
      { title: 'A' },
      { title: 'B' },
      { title: 'C' },
    ]);
    const [freeTask] = await createTasks(projects[1], [{ title: 'D' }]);
    await makePro(user);

    const { result } = await callOperation(user, 'transfer.exportCsv', {
      projectIds: projects.map(({ id }) => id),
      taskIds: [third.id, freeTask.id, first.id],
    });
    expect(result.text.match(/^\w(?=,)/gm)).toEqual(['C', 'A']);
    expect(result.omittedProjectCount).toBe(1);
  });
});
