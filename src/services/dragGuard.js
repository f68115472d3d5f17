const doNothing = () => {};

/** On phones an active gesture already stops scrolling and cancels presses; see the web twin. */
export function createDragGuard() {
  return { attach: () => doNothing, start: doNothing, stop: doNothing };
}
