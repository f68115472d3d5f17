import { findInsertionGap, getEdgeScrollVelocity } from './geometry';

describe('findInsertionGap', () => {
  const layouts = [
    { y: 0, height: 40 },
    { y: 40, height: 80 },
    { y: 120, height: 40 },
  ];
  const findGap = (y) => findInsertionGap(y, { startIndex: 0, endIndex: 2 }, (i) => layouts[i]);

  test.each([
    ['above the list', -30, { index: 0, y: 0 }],
    ['on the upper half of a row', 79, { index: 1, y: 40 }],
    ['on the lower half of a row', 81, { index: 2, y: 120 }],
    ['below the last row', 500, { index: 3, y: 160 }],
  ])('a pointer %s', (_name, y, expected) => {
    expect(findGap(y)).toEqual(expected);
  });
});

describe('getEdgeScrollVelocity', () => {
  test('is zero in the middle of the viewport', () => {
    expect(getEdgeScrollVelocity(150, 300)).toBe(0);
  });

  test('points at the nearer edge', () => {
    expect(getEdgeScrollVelocity(10, 300)).toBeLessThan(0);
    expect(getEdgeScrollVelocity(290, 300)).toBeGreaterThan(0);
  });

  test('stops growing past the edge', () => {
    expect(getEdgeScrollVelocity(900, 300)).toBe(getEdgeScrollVelocity(300, 300));
  });
});
