import { createCellRegistry } from './createCellRegistry';

const [BRIEF, BUDGET] = ['brief', 'budget'].map((id) => ({ id, quadrant: 1 }));

function createRegistry(tasksByQuadrant) {
  const registry = createCellRegistry();
  for (const [quadrant, tasks] of Object.entries(tasksByQuadrant)) {
    registry.registerCell(Number(quadrant), tasks);
  }
  return registry;
}

const getRequestedId = (registry) => registry.focusStore.getState().taskId;

test('the focus follows a task to a visible cell', () => {
  const registry = createRegistry({ 1: [BRIEF, BUDGET], 2: [] });
  registry.requestFocusAfterMove(BRIEF, 2);
  expect(getRequestedId(registry)).toBe(BRIEF.id);
});

test('the focus stays in the expanded cell when a task moves to a collapsed one', () => {
  const registry = createRegistry({ 1: [BRIEF, BUDGET] });
  registry.requestFocusAfterMove(BRIEF, 2);
  expect(getRequestedId(registry)).toBe(BUDGET.id);
});

test('the focus goes to the other column when the last task of a column leaves', () => {
  const registry = createRegistry({ 1: [BRIEF], 4: [{ id: 'stickers', quadrant: 4 }] });
  registry.requestNeighbourFocus(BRIEF);
  expect(getRequestedId(registry)).toBe('stickers');
});
