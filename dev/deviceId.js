/** Returns a function that resolves to a random id, which is created once and kept in `storage`. */
export function createDeviceIdLoader(storage, key) {
  let idPromise;

  async function loadOrCreateId() {
    const id = (await storage.getItem(key)) ?? Math.random().toString(36).slice(2);
    await storage.setItem(key, id);
    return id;
  }

  return () => (idPromise ??= loadOrCreateId());
}
