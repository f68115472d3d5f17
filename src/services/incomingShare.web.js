// Browsers pass shared text in the query string of /add, so there is never a stored share.

export async function readIncomingShare() {
  return { text: '', files: [] };
}

export function clearIncomingShare() {}
