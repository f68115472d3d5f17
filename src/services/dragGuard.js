const doNothing = () => {};

/** On phones an active gesture already stops scrolling and cancels presses. */
export function createDragGuard() {
  return { attach: () => doNothing, start: doNothing, stop: doNothing };
}
