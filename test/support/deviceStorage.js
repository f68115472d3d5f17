/** The part of AsyncStorage that the stand-ins use, in memory. */
export function createDeviceStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
}
