import { createDragController } from './createDragController';

const ITEM = { id: 'task' };

let runFrame;
let controller;

const createNode = (x, width) => ({
  getBoundingClientRect: () => ({ x, y: 0, width, height: 100 }),
});

function movePointer(x) {
  controller.move({ x, y: 0 });
  runFrame(0);
}

beforeEach(() => {
  global.requestAnimationFrame = (callback) => {
    runFrame = callback;
  };
  global.cancelAnimationFrame = () => {};
  controller = createDragController();
  controller.setAreaNode(createNode(0, 200));
  controller.registerZone('left', { node: createNode(0, 100) });
  controller.registerZone('right', { node: createNode(100, 100) });
  controller.setPressedSource({ item: ITEM, node: createNode(0, 100) });
  controller.lift(createNode(0, 100), { x: 0, y: 50 });
});

test('moving notifies React only when the target changes', () => {
  const listener = jest.fn();
  controller.store.subscribe(listener);
  for (let x = 1; x < 200; x += 1) movePointer(x);
  expect(listener.mock.calls.map(([state]) => state.target.zoneId)).toEqual(['left', 'right']);
});

test('a release uses the last pointer position, even before the next frame', () => {
  controller.move({ x: 150, y: 0 });
  expect(controller.release()).toEqual({ item: ITEM, target: { zoneId: 'right' }, hasMoved: true });
});

test('a release outside every zone has no target', () => {
  movePointer(500);
  expect(controller.release()).toMatchObject({ target: null, hasMoved: true });
});

test('a release within the hold tolerance is not a drop', () => {
  movePointer(3);
  expect(controller.release()).toMatchObject({ target: null, hasMoved: false });
});

test('a cancelled drag drops nothing', () => {
  movePointer(150);
  controller.cancel();
  expect(controller.release()).toBeNull();
});
