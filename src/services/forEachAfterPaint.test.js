import { forEachAfterPaint } from './forEachAfterPaint';

const FRAME_MS = 16;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
});

afterEach(() => jest.useRealTimers());

// The fake clock runs a timer that a timer has set 1 ms later.
const advanceOneFrame = () => jest.advanceTimersByTimeAsync(FRAME_MS + 1);

test('handles one item after each frame', async () => {
  const handleItem = jest.fn();
  forEachAfterPaint(['a', 'b', 'c'], handleItem);
  await advanceOneFrame();
  await advanceOneFrame();
  expect(handleItem.mock.calls).toEqual([['a'], ['b']]);
});

test('handles no item after it is cancelled', async () => {
  const handleItem = jest.fn();
  const cancel = forEachAfterPaint(['a', 'b', 'c'], handleItem);
  await advanceOneFrame();
  cancel();
  await jest.runAllTimersAsync();
  expect(handleItem.mock.calls).toEqual([['a']]);
});
