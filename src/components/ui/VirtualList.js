import { FlashList } from '@shopify/flash-list';

import { useDeferredRows } from '../../hooks/useDeferredRows';

// FlashList lays out every item before its first paint. This many of the shortest fill 1,900 points.
const INITIAL_ROW_COUNT = 40;

// With scroll anchoring on, a row that enters at the top would be above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

// By default FlashList fills its viewport 2 rows at a time, with a layout pass after each batch.
const FIRST_DRAW_PROPS = { initialDrawBatchSize: INITIAL_ROW_COUNT };

const getRowId = (row) => row.id;

/** A FlashList whose first paint costs the same for any length of `data`. */
export function VirtualList({ data, ...listProps }) {
  return (
    <FlashList
      data={useDeferredRows(data, INITIAL_ROW_COUNT)}
      keyExtractor={getRowId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      overrideProps={FIRST_DRAW_PROPS}
      {...listProps}
    />
  );
}
