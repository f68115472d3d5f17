/**
 * The `keyValueStore` contract over `disk.values`, limited to `disk.capacity` characters.
 * Each key is written after its own `waitForDisk()`, so a stop can fall between two of them.
 */
export function createMemoryStore(disk, waitForDisk = async () => {}) {
  const { values } = disk;

  async function getEntries(prefix) {
    await waitForDisk();
    return [...values].filter(([key]) => key.startsWith(prefix));
  }

  function assertHasSpace(key, value) {
    if (disk.capacity === undefined) return;
    const otherValues = [...values].filter(([otherKey]) => otherKey !== key);
    const size = otherValues.reduce((sum, [, text]) => sum + text.length, value.length);
    if (size > disk.capacity)
      throw new Error(`Writing ${key} exceeds the capacity of ${disk.capacity}`);
  }

  return {
    getEntries,
    getKeys: async (prefix) => (await getEntries(prefix)).map(([key]) => key),

    async get(key) {
      await waitForDisk();
      return values.get(key);
    },

    async setMany(entries) {
      disk.writes?.push(entries);
      for (const [key, value] of entries) {
        await waitForDisk();
        assertHasSpace(key, value);
        values.set(key, value);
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
