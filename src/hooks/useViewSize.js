import { useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns `[size, viewProps]`: the `{ width, height }` of the view that takes `viewProps`.
 * The size is null in the first render, and is measured before the first paint.
 */
export function useViewSize() {
  const viewRef = useRef(null);
  const [width, setWidth] = useState(null);
  const [height, setHeight] = useState(null);

  function storeSize(rectangle) {
    setWidth(Math.round(rectangle.width));
    setHeight(Math.round(rectangle.height));
  }

  // The first `onLayout` event arrives only after a paint.
  useLayoutEffect(() => storeSize(viewRef.current.getBoundingClientRect()), []);

  const viewProps = { ref: viewRef, onLayout: (event) => storeSize(event.nativeEvent.layout) };
  return [width === null ? null : { width, height }, viewProps];
}
