const hasFiles = (dataTransfer) => dataTransfer.types.includes('Files');

function describeFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

/** Reports files dropped on `element`, or pasted while it is visible. Returns the unsubscriber. */
export function subscribeToFileDrop(element, { onFiles, onDragChange }) {
  function acceptFiles(event, dataTransfer) {
    event.preventDefault();
    onFiles([...dataTransfer.files].map(describeFile));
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
    if (hasFiles(event.clipboardData) && !hasRichText && element.checkVisibility()) {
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
