import fc from 'fast-check';

import { PERIOD_UNITS } from '../../domain/reports/periods.js';
import { createReportsFeature } from '../../functions/reports/index.js';
import {
  callOperation,
  createProject,
  createTask,
  createTasks,
  createUser,
  makePro,
} from '../support/fixtures.js';
import {
  countExpectedFigures,
  createDayFormatter,
  createInstantArbitrary,
  createTaskArbitrary,
  ZONE_CASES,
} from '../support/reportOracle.js';

const JUNE = { unit: 'month', day: '2026-06-15' };
const DONE_IN_JUNE = { status: 'done', createdAt: Date.parse('2026-06-10T12:00Z') };
const PRO_OPERATIONS = ['reports.getTrend', 'reports.exportCsv'];

let owner, editor, project;
beforeEach(async () => {
  [owner, editor] = await Promise.all(
    ['Łucja', 'Ben'].map((displayName) => createUser({ displayName }))
  );
  project = await createProject(owner, { name: '=1+1', editors: [editor] });
});

test('the queries find every task of an independent count, in several time zones', async () => {
  const [[, center]] = ZONE_CASES;
  const taskFields = fc.sample(createTaskArbitrary(center, [owner.id, editor.id]), {
    seed: 11,
    numRuns: 60,
  });
  const tasks = await createTasks(
    project,
    taskFields.map((fields) => ({ ...fields, importId: 'fixture' }))
  );
  const { run: getSummary } = createReportsFeature().operations['reports.getSummary'];
  const selection = fc.record({
    unit: fc.constantFrom(...PERIOD_UNITS),
    timeZone: fc.constantFrom(...ZONE_CASES.map(([timeZone]) => timeZone)),
    weekStart: fc.integer({ min: 0, max: 6 }),
    day: createInstantArbitrary(center).map(createDayFormatter('UTC')),
    now: fc.constant(Math.max(...tasks.map(({ completedAt }) => completedAt))),
  });

  const property = fc.asyncProperty(selection, async (anchor) => {
    const user = { timezone: anchor.timeZone, weekStart: anchor.weekStart };
    const { totals, byMember } = await getSummary(anchor, {
      userId: owner.id,
      user,
      now: anchor.now,
    });
    expect({ totals, byMember }).toEqual(countExpectedFigures(tasks, anchor));
  });
  await fc.assert(property, { seed: 11, numRuns: 25, endOnFailure: true });
});

test('a deleted task is not counted', async () => {
  await createTasks(project, [DONE_IN_JUNE, { ...DONE_IN_JUNE, deletedAt: Date.now() }]);
  const { result } = await callOperation(owner, 'reports.getSummary', JUNE);
  expect(result.totals).toMatchObject({ created: 1, completed: 1 });
});

test('a teammate’s private project is not in the report', async () => {
  await createTask(project, DONE_IN_JUNE);
  await createTask(await createProject(editor, { teamId: owner.teamId }), DONE_IN_JUNE);
  expect((await callOperation(owner, 'reports.getSummary', JUNE)).result.totals.completed).toBe(1);
  expect((await callOperation(editor, 'reports.getSummary', JUNE)).result.totals.completed).toBe(2);
});

test.each(['reports.getSummary', ...PRO_OPERATIONS])(
  '%s refuses a non-member',
  async (operation) => {
    await makePro(owner);
    const response = await callOperation(await createUser(), operation, {
      ...JUNE,
      projectId: project.id,
    });
    expect(response).toMatchObject({ status: 403 });
  }
);

describe.each(PRO_OPERATIONS)('the Pro gate of %s', (operation) => {
  const refusal = { code: 'failed-precondition', reason: 'pro_required' };

  test('refuses a free team', async () => {
    expect(await callOperation(owner, operation, JUNE)).toMatchObject(refusal);
  });

  test('refuses an expired plan before the sweep has written the lapse', async () => {
    await makePro(owner, { proExpiresAt: Date.now() });
    expect(await callOperation(owner, operation, { ...JUNE, projectId: project.id })).toMatchObject(
      refusal
    );
  });

  test('follows the project’s team, not the caller’s own plan', async () => {
    await makePro(editor);
    expect(
      await callOperation(editor, operation, { ...JUNE, projectId: project.id })
    ).toMatchObject(refusal);
  });
});

describe('for a free member of a Pro team', () => {
  beforeEach(async () => {
    await makePro(owner);
    const doneInMay = { status: 'done', createdAt: Date.parse('2026-05-31T23:59:59.999Z') };
    await createTasks(project, [DONE_IN_JUNE, DONE_IN_JUNE, doneInMay]);
    await createTask(await createProject(editor, { name: 'Free project' }), DONE_IN_JUNE);
  });

  test('the trend counts 12 periods of the Pro projects', async () => {
    const { result } = await callOperation(editor, 'reports.getTrend', JUNE);
    expect(result.points.map(({ completed }) => completed)).toEqual([
      0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2,
    ]);
  });

  test('the trend counts an open task as created only', async () => {
    await createTask(project, { createdAt: DONE_IN_JUNE.createdAt });
    const { result } = await callOperation(editor, 'reports.getTrend', JUNE);
    expect(result.points.at(-1)).toMatchObject({ created: 3, completed: 2 });
  });

  test('the export lists the Pro projects, with names as text', async () => {
    const { result } = await callOperation(editor, 'reports.exportCsv', JUNE);
    const [, ...rows] = result.text.trim().split('\r\n');
    expect(rows).toEqual([`2026-06-01,2026-06-30,"'=1+1",Łucja,2,2,0,0,100%,0,2,0,0`]);
  });
});
