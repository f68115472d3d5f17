import { isVisible } from './focus.web';

const hasFiles = (dataTransfer) => dataTransfer.types.includes('Files');

function describeFiles(dataTransfer) {
  return [...dataTransfer.files].map((file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  }));
}

/** Reports files dropped on `element`, or pasted while nothing covers it. Returns the unsubscriber. */
export function subscribeToFileDrop(element, { onFiles, onDragChange }) {
  function acceptFiles(event, dataTransfer) {
    event.preventDefault();
    onFiles(describeFiles(dataTransfer));
  }

  function handleDragOver(event) {
    if (!hasFiles(event.dataTransfer)) return;
    event.preventDefault();
    onDragChange(true);
  }

  function handleDragLeave(event) {
    if (!element.contains(event.relatedTarget)) onDragChange(false);
  }

  function handleDrop(event) {
    onDragChange(false);
    if (hasFiles(event.dataTransfer)) acceptFiles(event, event.dataTransfer);
  }

  function handlePaste(event) {
    // Office apps copy text together with a picture of it; the text is what the user means.
    const hasRichText = ['text/plain', 'text/html'].every((type) =>
      event.clipboardData.types.includes(type)
    );
    const isCovered = !isVisible(element) || document.querySelector('[aria-modal="true"]');
    if (hasFiles(event.clipboardData) && !hasRichText && !isCovered) {
      acceptFiles(event, event.clipboardData);
    }
  }

  const controller = new AbortController();
  const options = { signal: controller.signal };
  element.addEventListener('dragover', handleDragOver, options);
  element.addEventListener('dragleave', handleDragLeave, options);
  element.addEventListener('drop', handleDrop, options);
  document.addEventListener('paste', handlePaste, options);
  return () => controller.abort();
}

/**
 * Calls `onFiles(taskId, files)` for files dropped on a view with `dataSet.dropTaskId`. Refuses a
 * drop that misses every target, as the browser would open the file. Returns the unsubscriber.
 */
export function subscribeToRowFileDrop(onFiles, outlineColor) {
  const findRow = ({ target }) => target.closest('[data-drop-task-id]');
  let outlinedRow = null;

  function outlineRow(row) {
    outlinedRow?.style.removeProperty('outline');
    row?.style.setProperty('outline', `2px dashed ${outlineColor}`);
    outlinedRow = row;
  }

  function handleDragOver(event) {
    if (!hasFiles(event.dataTransfer) || event.defaultPrevented) return;
    event.preventDefault();
    outlineRow(findRow(event));
    if (!outlinedRow) event.dataTransfer.dropEffect = 'none';
  }

  function handleDrop(event) {
    outlineRow(null);
    const row = findRow(event);
    if (!row || !hasFiles(event.dataTransfer) || event.defaultPrevented) return;
    event.preventDefault();
    onFiles(row.dataset.dropTaskId, describeFiles(event.dataTransfer));
  }

  const controller = new AbortController();
  const options = { signal: controller.signal };
  document.body.addEventListener('dragover', handleDragOver, options);
  document.body.addEventListener('dragleave', () => outlineRow(null), options);
  document.body.addEventListener('drop', handleDrop, options);
  return () => controller.abort();
}
