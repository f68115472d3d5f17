import AsyncStorage from '@react-native-async-storage/async-storage';

async function getKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** String values by key. AsyncStorage rejects empty lists, so those calls are skipped. */
export const keyValueStore = {
  getKeys,
  get: (key) => AsyncStorage.getItem(key),
  setMany: (entries) => AsyncStorage.multiSet(entries),

  async getEntries(prefix) {
    const keys = await getKeys(prefix);
    return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
  },

  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
