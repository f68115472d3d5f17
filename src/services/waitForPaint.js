// A hidden browser tab paints no frames.
const PAINT_TIMEOUT_MS = 1000;

/** Resolves after the next frame has been painted. */
export function waitForPaint() {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, PAINT_TIMEOUT_MS);
    requestAnimationFrame(() => {
      clearTimeout(timeout);
      setTimeout(resolve);
    });
  });
}
