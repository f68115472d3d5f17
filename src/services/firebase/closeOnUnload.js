/** A phone's connections end with its process. */
export function closeOnUnload() {}
