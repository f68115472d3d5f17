/** Part of every key, so that a build never reads values in a format that it does not know. */
const FORMAT_VERSION = 1;

/** Undefined for a missing or damaged value. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

/** The part of the device's key-value store that belongs to one account. */
export function createAccountStorage(store, userId) {
  const root = `v${FORMAT_VERSION}/${userId}/`;
  const addRoot = (key) => root + key;
  const removeRoot = (key) => key.slice(root.length);
  const removePrefix = async (prefix) => store.removeMany(await store.getKeys(addRoot(prefix)));
  let isErased = false;

  return {
    removePrefix,
    get: (key) => store.get(addRoot(key)),
    getKeys: async (prefix) => (await store.getKeys(addRoot(prefix))).map(removeRoot),
    mapEntries: (prefix, mapEntry) =>
      store.mapEntries(addRoot(prefix), ([key, value]) => mapEntry([removeRoot(key), value])),
    removeMany: (keys) => store.removeMany(keys.map(addRoot)),

    async setMany(entries) {
      if (!isErased) await store.setMany(entries.map(([key, value]) => [addRoot(key), value]));
    },

    /** Removes every value, and ignores later writes: screens save their drafts as they close. */
    erase() {
      isErased = true;
      return removePrefix('');
    },
  };
}
