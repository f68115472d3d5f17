import { waitForPaint } from './waitForPaint';

/**
 * Calls `handleItem` for each of `items`, one a frame, so that input stays responsive.
 * A promise that `handleItem` returns is awaited. Returns a function that cancels the rest.
 */
export function forEachAfterPaint(items, handleItem) {
  let isCancelled = false;

  async function handleItems() {
    for (const item of items) {
      await waitForPaint();
      if (isCancelled) return;
      await handleItem(item);
    }
  }

  handleItems();
  return () => {
    isCancelled = true;
  };
}
