/**
 * Suppresses what a browser would otherwise do between `start` and `stop`: scroll under the
 * finger, open its context menu, and click the element that the drag began on.
 */
export function createDragGuard() {
  let isDragging = false;
  let isClickSuppressed = false;

  function suppressEvent(event) {
    if (event.cancelable) event.preventDefault();
    event.stopPropagation();
  }

  /** Listens on `element` until the returned function is called. Escape calls `onCancel`. */
  function attach(element, onCancel) {
    const abortController = new AbortController();
    // A touchmove listener can stop scrolling only if it exists, non-passive, before the touch.
    const options = { capture: true, passive: false, signal: abortController.signal };
    const suppressWhileDragging = (event) => isDragging && suppressEvent(event);
    const allowClick = () => {
      isClickSuppressed = isDragging;
    };
    const handleKeyDown = (event) => {
      allowClick();
      if (!isDragging || event.key !== 'Escape') return;
      suppressEvent(event);
      onCancel();
    };
    const suppressClick = (event) => isClickSuppressed && suppressEvent(event);
    const preventTap = (event) => isClickSuppressed && event.cancelable && event.preventDefault();

    element.addEventListener('touchmove', suppressWhileDragging, options);
    element.addEventListener('contextmenu', suppressWhileDragging, options);
    element.addEventListener('pointerdown', allowClick, options);
    element.addEventListener('touchend', preventTap, options);
    element.addEventListener('click', suppressClick, options);
    window.addEventListener('keydown', handleKeyDown, options);
    return () => abortController.abort();
  }

  return {
    attach,
    start() {
      isDragging = true;
      isClickSuppressed = true;
    },
    stop() {
      isDragging = false;
    },
  };
}
