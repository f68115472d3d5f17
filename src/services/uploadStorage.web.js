import { clear, createStore, del, get, set, values } from 'idb-keyval';

/** Keeps one account's queued uploads, each a record and a copy of its bytes, across reloads. */
export function createUploadStorage(userId) {
  const store = createStore(`fourmost-uploads-${userId}`, 'uploads');

  return {
    async update(record) {
      const entry = await get(record.id, store);
      if (entry) await set(record.id, { ...entry, record }, store);
    },

    async add(record, uri) {
      // A picked File only refers to the disk, where it can change before the upload starts.
      const bytes = await (await fetch(uri)).arrayBuffer();
      const content = new Blob([bytes], { type: record.mimeType });
      await set(record.id, { record, content }, store);
    },

    async list() {
      return (await values(store)).map((entry) => entry.record);
    },

    async withContentUri(id, callback) {
      const { content } = await get(id, store);
      const uri = URL.createObjectURL(content);
      try {
        return await callback(uri);
      } finally {
        URL.revokeObjectURL(uri);
      }
    },

    remove: (id) => del(id, store),
    clear: () => clear(store),
  };
}
