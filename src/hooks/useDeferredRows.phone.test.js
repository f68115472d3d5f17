import { renderHook } from '@testing-library/react-native';

import { useDeferredRows } from './useDeferredRows';

test('a long list renders its initial rows, then all rows', async () => {
  const rows = Array.from({ length: 2500 }, (_row, index) => ({ id: index }));
  const renderedRowCounts = [];

  await renderHook(() => renderedRowCounts.push(useDeferredRows(rows, 40).length));

  expect(renderedRowCounts).toEqual([40, rows.length]);
});
