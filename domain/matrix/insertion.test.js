import { compareByPosition, planPlacement } from '../tasks/positions.js';
import { findPredecessorId } from './insertion.js';

const buildCell = (ids, getPosition = (index) => index) =>
  [...ids].map((id, index) => ({ id, position: getPosition(index) }));
const joinIds = (tasks) => tasks.map(({ id }) => id).join('');

/** Drops `movedId` into a gap of the visible tasks, which are those with upper-case ids. */
function dropTask(cell, movedId, index) {
  const visibleTasks = cell.filter(({ id }) => id === id.toUpperCase());
  const placements = planPlacement(cell, movedId, findPredecessorId(visibleTasks, movedId, index));
  return cell
    .map((task) => placements.find(({ id }) => id === task.id) ?? task)
    .sort(compareByPosition);
}

test('a drop between two tasks that share a position lands between them', () => {
  expect(
    joinIds(
      dropTask(
        buildCell('ABC', () => 1),
        'C',
        1
      )
    )
  ).toBe('ACB');
});

test('a drop at the top leaves filtered-out tasks in their order', () => {
  expect(joinIds(dropTask(buildCell('AxByC'), 'C', 0))).toBe('CAxBy');
});

test.each([
  ['B', 1],
  ['B', 2],
  ['A', -1],
  ['C', 4],
])('inserting %s at %i changes nothing', (movedId, index) => {
  expect(findPredecessorId(buildCell('ABC'), movedId, index)).toBeUndefined();
});
