/**
 * The `keyValueStore` contract over `disk.values`, limited to `disk.capacity` characters.
 * Unless `disk.isAtomic`, as IndexedDB is, a write can stop between two keys, as on iOS.
 */
export function createMemoryStore(disk, waitForDisk = async () => {}) {
  const { values } = disk;

  async function getEntries(prefix) {
    await waitForDisk();
    return [...values].filter(([key]) => key.startsWith(prefix));
  }

  function assertHasSpace(entries) {
    if (disk.capacity === undefined) return;
    const size = [...new Map([...values, ...entries]).values()].join('').length;
    if (size > disk.capacity) throw new Error(`Size ${size} exceeds capacity ${disk.capacity}`);
  }

  return {
    mapEntries: async (prefix, mapEntry) => (await getEntries(prefix)).map(mapEntry),
    getKeys: async (prefix) => (await getEntries(prefix)).map(([key]) => key),

    async get(key) {
      await waitForDisk();
      return values.get(key);
    },

    async setMany(entries) {
      disk.writes?.push(entries);
      const steps = disk.isAtomic ? [entries] : entries.map((entry) => [entry]);
      for (const stepEntries of steps) {
        await waitForDisk();
        assertHasSpace(stepEntries);
        stepEntries.forEach(([key, value]) => values.set(key, value));
      }
    },

    async removeMany(keys) {
      for (const key of keys) {
        await waitForDisk();
        values.delete(key);
      }
    },
  };
}
