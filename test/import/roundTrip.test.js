import fc from 'fast-check';

import { addDaysToDay } from '../../domain/days.js';
import { buildAccountBackup, buildProjectBackup } from '../../domain/export/backup.js';
import { formatTasksCsv } from '../../domain/export/tasksCsv.js';
import { buildRows } from '../../domain/import/buildRows.js';
import { buildProject } from '../../domain/projects.js';
import { buildTask } from '../../domain/tasks/buildTask.js';
import { listChecklistItems } from '../../domain/tasks/checklist.js';
import { QUADRANTS } from '../../domain/tasks/quadrants.js';
import { STATUSES } from '../../domain/tasks/states.js';
import { buildUser } from '../../domain/users.js';
import { NOW, planFile } from '../support/imports.js';

const RUN_OPTIONS = { seed: 8, numRuns: 50 };
const COMPARED_FIELDS = [
  'title',
  'notes',
  'quadrant',
  'status',
  'ownerId',
  'startDate',
  'dueDay',
  'deadline',
  'repeat',
  'tags',
  'createdAt',
  'completedAt',
];

const user = buildUser({ id: 'ana', displayName: 'Ana Diaz', timezone: 'Asia/Kolkata' }, 0);
const project = buildProject({ id: 'launch', name: 'Launch' }, { owner: user, now: 0 });
const createTask = (fields) =>
  buildTask(fields, { project, actorId: user.id, now: Date.parse('2026-06-01T08:00Z') });

const word = fc.constantFrom(
  'Łódź',
  '=1+1',
  "'=2",
  '"a"',
  '报告',
  '👩‍🔬',
  '@kim',
  'Title',
  '- b',
  '007'
);
const joinWords = (separators) =>
  fc
    .tuple(fc.array(word, { minLength: 1 }), fc.constantFrom(...separators))
    .map(([words, separator]) => words.join(separator));
const line = joinWords([' ', ', ', ';']);
const schedule = fc.oneof(
  fc.constant({}),
  fc.record({ dueDay: fc.nat(900).map((count) => addDaysToDay('2026-01-01', count)) }),
  fc.record({ deadline: fc.nat(500_000).map((minutes) => NOW + minutes * 60_000) })
);
const taskFields = fc.record({
  title: line,
  notes: fc.oneof(fc.constant(''), joinWords(['\n', '\n\n', ', '])),
  quadrant: fc.constantFrom(...QUADRANTS),
  status: fc.constantFrom(...STATUSES),
  ownerId: fc.constantFrom(null, user.id),
  startDate: fc.constantFrom(null, '2025-12-01'),
  repeat: fc.constantFrom(
    null,
    { unit: 'week', interval: 2, from: 'deadline', weekdays: [1, 5] },
    { unit: 'day', interval: 3, from: 'completion' }
  ),
  tags: fc.dictionary(word, fc.constant(true)),
  checklist: fc.dictionary(
    fc.constantFrom('a', 'b', 'c'),
    fc.record({ text: line, done: fc.boolean(), position: fc.nat(3) })
  ),
});
const taskList = fc
  .array(fc.tuple(taskFields, schedule), { minLength: 1 })
  .map((entries) =>
    entries.map(([fields, dates], position) =>
      createTask({ ...fields, ...dates, position, id: `task${position}` })
    )
  );

const selectComparedFields = (task) => ({
  ...Object.fromEntries(COMPARED_FIELDS.map((name) => [name, task[name]])),
  checklist: listChecklistItems(task).map(({ text, done }) => ({ text, done })),
});

function exportJson(tasks, overrides) {
  const account = buildAccountBackup({ user, teams: [], savedFilters: [] }, NOW);
  const rows = { project, tasks, comments: [], attachments: [], ...overrides };
  return JSON.stringify({ ...account, projects: [buildProjectBackup(rows, NOW)] });
}

const exportCsv = (tasks) =>
  formatTasksCsv(tasks, { projects: [project], timeZone: user.timezone });

async function importRows(text, { canLink = true } = {}) {
  const people = [{ name: user.displayName, memberId: user.id }];
  const { projects } = await planFile(text, { timeZone: user.timezone, people, canLink });
  return buildRows(projects[0], { project, user, importId: 'import', idPrefix: 'new', now: NOW });
}

test('a JSON export imports back to equal tasks in the same order', () =>
  fc.assert(
    fc.asyncProperty(taskList, async (tasks) => {
      const rows = await importRows(exportJson(tasks));
      expect(rows.map(({ task }) => selectComparedFields(task))).toEqual(
        tasks.map(selectComparedFields)
      );
    }),
    RUN_OPTIONS
  ));

test('a CSV export imports back to equal tasks, owned by the importer', () =>
  fc.assert(
    fc.asyncProperty(taskList, async (tasks) => {
      const rows = await importRows(exportCsv(tasks));
      expect(rows.map(({ task }) => selectComparedFields(task))).toEqual(
        tasks.map((task) => selectComparedFields({ ...task, ownerId: user.id }))
      );
    }),
    RUN_OPTIONS
  ));

test('an empty archived project comes back with its quadrant names', async () => {
  const fields = { name: 'Old', archived: true, quadrantNames: { 1: 'Now' } };
  const { projects } = await planFile(exportJson([], { project: { ...project, ...fields } }));
  expect(projects).toMatchObject([fields]);
});

test('comments come back at their time, and another author’s name is in the text', async () => {
  const comments = [
    { taskId: 'a', authorId: user.id, body: 'Mine', createdAt: 1000 },
    { taskId: 'a', authorId: 'ben', body: 'Theirs', createdAt: 2000 },
  ];
  const [row] = await importRows(exportJson([createTask({ id: 'a', title: 'A' })], { comments }));
  expect(row.comments).toMatchObject([
    { body: 'Mine', createdAt: 1000 },
    { body: 'Former member: Theirs', createdAt: 2000 },
  ]);
});

describe('links between tasks', () => {
  const first = createTask({ id: 'a', title: 'A' });
  const second = createTask({ id: 'b', title: 'B', blockedBy: ['a'] });

  test('come back on Pro', async () => {
    const rows = await importRows(exportJson([first, second]));
    expect(rows[1].task.blockedBy).toEqual([rows[0].task.id]);
  });

  test('go to the notes without Pro', async () => {
    const rows = await importRows(exportJson([first, second]), { canLink: false });
    expect(rows[1].task).toMatchObject({ blockedBy: [], notes: '- Waits on: A' });
  });

  test('are not created in a cycle', async () => {
    const rows = await importRows(exportJson([{ ...first, blockedBy: ['b'] }, second]));
    expect(rows.flatMap(({ task }) => task.blockedBy)).toEqual([]);
  });
});

test('a CSV export marks "Łódź" as UTF-8 and "=1+1" as text for Excel', () => {
  const text = exportCsv(['Łódź', '=1+1'].map((title) => createTask({ title })));
  expect(text.split('\r\n', 3).map((row) => row.split(',')[0])).toEqual([
    '\uFEFFTitle',
    'Łódź',
    `"'=1+1"`,
  ]);
});
