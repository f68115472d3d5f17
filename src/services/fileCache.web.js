/** In a browser the app makes no copies of picked, opened or exported files. */
export function clearFileCache() {}
