import fc from 'fast-check';

import { compareByPosition, getDefaultPosition, planPlacement } from './positions.js';

const createCell = (positionsById) =>
  Object.entries(positionsById).map(([id, position]) => ({ id, position }));
const listIds = (cell) => cell.map(({ id }) => id);

function dropTask(cell, movedId, afterId) {
  const entries = [...cell, ...planPlacement(cell, movedId, afterId)].map((task) => [
    task.id,
    task,
  ]);
  return [...new Map(entries).values()].sort(compareByPosition);
}

test('a dropped task gets the midpoint of its neighbours', () => {
  expect(planPlacement(createCell({ A: 10, B: 20 }), 'C', 'A')).toEqual([
    { id: 'C', position: 15 },
  ]);
});

test('a task dropped in an empty cell gets a position', () => {
  expect(planPlacement([], 'A', null)).toEqual([{ id: 'A', position: 1 }]);
});

test.each([0, getDefaultPosition(Date.UTC(2027, 0, 1))])(
  '200 drops into one gap at position %d keep every order',
  (position) => {
    let cell = createCell({ A: position, B: position + 1 });
    const expectedIds = ['A', 'B'];
    for (let index = 0; index < 200; index++) {
      cell = dropTask(cell, `task${index}`, 'A');
      expectedIds.splice(1, 0, `task${index}`);
      expect(listIds(cell)).toEqual(expectedIds);
    }
  }
);

test('a task lands between two that share its position', () => {
  expect(listIds(dropTask(createCell({ A: 5, B: 5, C: 5 }), 'C', 'A'))).toEqual(['A', 'C', 'B']);
});

test('dragging to the top leaves the order of hidden tasks alone', () => {
  const cell = createCell({ A: 1, x: 2, B: 3, y: 4, C: 5 });

  expect(listIds(dropTask(cell, 'C', null))).toEqual(['C', 'A', 'x', 'B', 'y']);
});

test('an exhausted gap renumbers only its neighbours', () => {
  const cell = Array.from({ length: 1000 }, (_, index) => ({
    id: `task${index}`,
    position: index,
  }));
  cell[501].position = 500;

  expect(listIds(planPlacement(cell, 'moved', 'task500'))).toEqual(['task500', 'moved', 'task501']);
});

test('any drop puts the task at its index and keeps the rest in order', () => {
  const property = fc.property(fc.array(fc.nat(3)), fc.nat(), (positions, number) => {
    const cell = createCell({ ...positions }).sort(compareByPosition);
    const index = number % (cell.length + 1);
    const expectedIds = listIds(cell);
    expectedIds.splice(index, 0, 'moved');

    expect(listIds(dropTask(cell, 'moved', cell[index - 1]?.id ?? null))).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 1 });
});
