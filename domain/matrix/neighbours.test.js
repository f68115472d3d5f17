import { findNeighbour } from './neighbours.js';

const CELLS = { 1: ['a', 'b', 'c'], 2: ['d', 'e'], 3: ['f'], 4: [] };
const getTasks = (quadrant) => CELLS[quadrant].map((id) => ({ id, quadrant }));
const findTask = (id) => [1, 2, 3].flatMap(getTasks).find((task) => task.id === id);

test.each([
  ['a', 'down', 'b'],
  ['c', 'down', 'f'],
  ['f', 'up', 'c'],
  ['b', 'right', 'e'],
  ['c', 'right', 'e'],
  ['d', 'left', 'a'],
  ['a', 'up', undefined],
  ['f', 'right', undefined],
])('from %s, %s leads to %s', (id, direction, expectedId) => {
  expect(findNeighbour(findTask(id), direction, getTasks)?.id).toBe(expectedId);
});
