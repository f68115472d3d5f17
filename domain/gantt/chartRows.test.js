import { buildChartRows, compareByQuadrantAndStart } from './chartRows.js';

const buildTask = (id, quadrant, startDate, blockedBy = []) => ({
  id,
  quadrant,
  startDate,
  blockedBy,
  deadline: Date.parse('2027-03-15'),
  position: 0,
});
const tasks = [
  buildTask('milestone', 2, null, ['early', 'hidden']),
  buildTask('early', 2, '2027-03-01'),
  buildTask('urgent', 1, '2027-03-09'),
].sort(compareByQuadrantAndStart);

test('rows are grouped by quadrant and ordered by start', () => {
  const { rows } = buildChartRows(tasks);
  expect(rows.map((row) => row.task?.id ?? row.taskCount)).toEqual([
    1,
    'urgent',
    2,
    'early',
    'milestone',
  ]);
});

test('links join only tasks that are on the chart', () => {
  const { links } = buildChartRows(tasks);
  expect(links.map(({ from, to }) => [from.key, to.key])).toEqual([['early', 'milestone']]);
});
