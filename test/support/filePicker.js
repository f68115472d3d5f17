/** Answers the Import screen's file picker with a CSV file. */
export async function chooseImportFile(page, name, text) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await pendingChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
