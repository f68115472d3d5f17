/**
 * react-native-web ignores the mousedown of a right, middle, Ctrl or Alt click, then logs a warning
 * when its mouseup reaches the document. Stops that mouseup until the returned function is called.
 */
export function suppressUnmatchedMouseUp() {
  let isPressTracked = false;

  function handleMouseDown({ button, altKey, ctrlKey }) {
    isPressTracked ||= button === 0 && !altKey && !ctrlKey;
  }

  function handleMouseUp(event) {
    if (!isPressTracked) event.stopPropagation();
    isPressTracked = false;
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal };
  document.documentElement.addEventListener('mousedown', handleMouseDown, options);
  document.documentElement.addEventListener('mouseup', handleMouseUp, options);
  return () => abortController.abort();
}
