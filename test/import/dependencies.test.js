import { MAX_DEPENDENCY_COUNT } from '../../domain/import/limits.js';
import { MAX_TITLE_LENGTH } from '../../domain/limits.js';
import { planFile } from '../support/imports.js';

const COLUMNS = {
  id: 'Task ID',
  completedAt: 'Completed At',
  name: 'Name',
  section: 'Section/Column',
  project: 'Projects',
  parent: 'Parent task',
  blockedBy: 'Blocked By (Dependencies)',
  blocking: 'Blocking (Dependencies)',
};
const PACK = { id: '101', name: 'Pack, then weigh' };
const LABEL = { id: '102', name: 'Label' };
const SHIP = { id: '103', name: 'Ship' };

function planAsanaRows(rows, { canLink = true } = {}) {
  const formatRow = (row) => Object.keys(COLUMNS).map((field) => `"${row[field] ?? ''}"`);
  return planFile([COLUMNS, ...rows].map(formatRow).join('\n'), { canLink });
}

test.each(['101,102', 'Pack, then weigh,Label', '101, Label', 'Pack, then\u00A0weigh;102.0'])(
  'Blocked By %j links both tasks',
  async (blockedBy) => {
    const { tasks } = await planAsanaRows([PACK, LABEL, { ...SHIP, blockedBy }]);
    expect(tasks[2]).toMatchObject({ blockerIndexes: [0, 1], notes: '' });
  }
);

test('a dependency that both of its tasks name is one link', async () => {
  const { tasks } = await planAsanaRows([
    { ...LABEL, blocking: SHIP.id },
    { ...SHIP, blockedBy: LABEL.id },
  ]);
  expect(tasks).toMatchObject([
    { blockerIndexes: [], notes: '' },
    { blockerIndexes: [0], notes: '' },
  ]);
});

test('without Pro, the notes name the blocker by its title', async () => {
  const plan = await planAsanaRows([LABEL, { ...SHIP, blockedBy: LABEL.id }], { canLink: false });
  expect(plan).toMatchObject({
    tasks: [{}, { blockerIndexes: [], notes: '- Waits on: Label' }],
    warnings: [{ reason: 'links_need_pro', line: 3 }],
  });
});

test.each([
  ['is not in the file', [], 'unknown_dependency'],
  ['shares its title', [LABEL, { ...LABEL, id: '104' }], 'unknown_dependency'],
  ['is in another project', [{ ...LABEL, project: 'Print' }], 'links_in_notes'],
  ['becomes a checklist item', [PACK, { ...LABEL, parent: PACK.name }], 'links_in_notes'],
  ['closes a cycle', [{ ...LABEL, blockedBy: 'Ship' }], 'links_in_notes'],
])('a blocker that %s goes to the notes, with a warning', async (_case, otherRows, reason) => {
  const { tasks, warnings } = await planAsanaRows([{ ...SHIP, blockedBy: 'Label' }, ...otherRows]);
  expect(tasks[0]).toMatchObject({ blockerIndexes: [], notes: '- Waits on: Label' });
  expect(warnings[0]).toMatchObject({ reason, value: 'Label' });
});

test('a sub-task that becomes a checklist item keeps its blocker in the notes', async () => {
  const { tasks } = await planAsanaRows([
    PACK,
    LABEL,
    { ...SHIP, parent: PACK.name, blockedBy: LABEL.id },
  ]);
  expect(tasks[0].notes).toBe('- Ship: Waits on: Label');
});

test('the notes repeat only the start of a blocker’s overlong title', async () => {
  const blocker = { ...LABEL, name: 'x'.repeat(10 * MAX_TITLE_LENGTH) };
  const rows = [blocker, { ...SHIP, blockedBy: blocker.id }];
  const { tasks } = await planAsanaRows(rows, { canLink: false });
  expect(tasks[1].notes).toBe(`- Waits on: ${'x'.repeat(MAX_TITLE_LENGTH - 1)}…`);
});

test('a file with more dependencies than the limit is refused', async () => {
  const blockedBy = '1;'.repeat(MAX_DEPENDENCY_COUNT + 1);
  await expect(planAsanaRows([{ ...SHIP, blockedBy }])).rejects.toMatchObject({
    reason: 'too_many_dependencies',
  });
});
