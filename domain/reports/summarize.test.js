import fc from 'fast-check';

import {
  countExpectedFigures,
  createDayFormatter,
  createInstantArbitrary,
  createTaskArbitrary,
  ZONE_CASES,
} from '../../test/support/reportOracle.js';
import { getCompletionRate } from './metrics.js';
import { getPeriod, PERIOD_UNITS } from './periods.js';
import { summarizeTasks } from './summarize.js';

const PROJECT = { id: 'launch', archived: false };

test.each(ZONE_CASES)('figures match an independent count in %s', (timeZone, center) => {
  const instant = createInstantArbitrary(center);
  const taskList = fc.array(createTaskArbitrary(center, ['ana', 'ben', 'cam']), {
    minLength: 30,
    maxLength: 60,
  });
  const selection = fc.record({
    unit: fc.constantFrom(...PERIOD_UNITS),
    day: instant.map(createDayFormatter(timeZone)),
    timeZone: fc.constant(timeZone),
    weekStart: fc.integer({ min: 0, max: 6 }),
    now: instant,
  });

  const property = fc.property(taskList, selection, (taskFields, anchor) => {
    const tasks = taskFields.map((fields) => ({ ...fields, projectId: PROJECT.id }));
    const scope = { projects: [PROJECT], period: getPeriod(anchor), now: anchor.now };
    expect(summarizeTasks(tasks, scope)).toEqual(countExpectedFigures(tasks, anchor));
  });
  fc.assert(property, { seed: 20270108, numRuns: 60, endOnFailure: true });
});

test('an archived project keeps its history but has no overdue tasks', () => {
  const period = getPeriod({ unit: 'day', day: '2027-01-08', timeZone: 'UTC', weekStart: 1 });
  const task = {
    projectId: PROJECT.id,
    createdAt: period.start,
    deadline: period.start,
    completedAt: null,
  };
  const scope = { projects: [{ ...PROJECT, archived: true }], period, now: period.end };
  expect(summarizeTasks([task], scope).totals).toMatchObject({
    created: 1,
    overdue: 0,
    openDue: 0,
  });
});

test.each([
  [3, 1, 0.75],
  [0, 2, 0],
  [0, 0, null],
])('%i completed and %i open and due give the rate %s', (completed, openDue, expected) => {
  expect(getCompletionRate({ completed, openDue })).toBe(expected);
});
