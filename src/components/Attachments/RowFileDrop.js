/** Phones receive files through the pickers only. */
export function RowFileDrop() {
  return null;
}
