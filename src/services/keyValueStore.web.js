import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';

// IndexedDB, because AsyncStorage in a browser is localStorage, which is full at 5 MB.
const withStore = createStore('fourmost', 'values');

const getPrefixRange = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const keyValueStore = {
  get: (key) => get(key, withStore),
  setMany: (entries) => setMany(entries, withStore),
  removeMany: (keys) => delMany(keys, withStore),

  getKeys: (prefix) =>
    withStore('readonly', (store) => promisifyRequest(store.getAllKeys(getPrefixRange(prefix)))),

  getEntries: (prefix) =>
    withStore('readonly', async (store) => {
      const range = getPrefixRange(prefix);
      const requests = [store.getAllKeys(range), store.getAll(range)];
      const [keys, values] = await Promise.all(requests.map(promisifyRequest));
      return keys.map((key, index) => [key, values[index]]);
    }),
};
