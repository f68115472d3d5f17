import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';

import { splitIntoChunks } from '../../domain/splitIntoChunks';

// IndexedDB, because AsyncStorage in a browser is localStorage, which is full at 5 MB.
const withStore = createStore('fourmost', 'values');

const READ_BATCH_SIZE = 64;

function readKeys(store, prefix) {
  return promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
}

/** `keys` are consecutive in the store. */
async function mapBatch(store, keys, mapEntry) {
  const values = await promisifyRequest(store.getAll(IDBKeyRange.bound(keys[0], keys.at(-1))));
  return keys.map((key, index) => mapEntry([key, values[index]]));
}

export const keyValueStore = {
  get: (key) => get(key, withStore),
  setMany: (entries) => setMany(entries, withStore),
  removeMany: (keys) => delMany(keys, withStore),

  getKeys: (prefix) => withStore('readonly', (store) => readKeys(store, prefix)),

  // In batches, so that the browser reads the next batch while this thread maps the previous one.
  mapEntries: (prefix, mapEntry) =>
    withStore('readonly', async (store) => {
      const batches = splitIntoChunks(await readKeys(store, prefix), READ_BATCH_SIZE);
      return (await Promise.all(batches.map((keys) => mapBatch(store, keys, mapEntry)))).flat();
    }),
};
