import AsyncStorage from '@react-native-async-storage/async-storage';

async function getKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** String values by key. AsyncStorage rejects empty lists, so those calls are skipped. */
export const keyValueStore = {
  getKeys,
  get: (key) => AsyncStorage.getItem(key),
  setMany: (entries) => AsyncStorage.multiSet(entries),

  /** Resolves to `mapEntry([key, value])` for each key that starts with `prefix`. */
  async mapEntries(prefix, mapEntry) {
    const keys = await getKeys(prefix);
    return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(mapEntry) : [];
  },

  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
