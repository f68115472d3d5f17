import { renderHook } from '@testing-library/react-native';

import { INITIAL_ROW_COUNT, useDeferredRows } from './useDeferredRows';

test('a long list renders its initial rows, then all rows', async () => {
  const rows = Array.from({ length: 2500 }, (_row, index) => ({ id: index }));
  const renderedRowCounts = [];

  await renderHook(() => renderedRowCounts.push(useDeferredRows(rows).length));

  expect(renderedRowCounts).toEqual([INITIAL_ROW_COUNT, rows.length]);
});
