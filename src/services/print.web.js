let printFrame;

/** Opens the browser's print dialog for the document `html`. expo-print would print the app. */
export async function printHtml(html) {
  // print() can return before the dialog closes, so a frame stays until the next call.
  printFrame?.remove();
  printFrame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  printFrame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  printFrame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    printFrame.onload = resolve;
    document.body.append(printFrame);
  });
  printFrame.contentWindow.print();
}
