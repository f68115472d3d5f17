import { Directory, File, Paths } from 'expo-file-system';

const RECORD_EXTENSION = '.json';

/** Keeps one account's queued uploads, each a record and a copy of its bytes, across restarts. */
export function createUploadStorage(userId) {
  const directory = new Directory(Paths.document, 'uploads', userId);
  const getContentFile = (id) => new File(directory, id);
  const getRecordFile = (id) => new File(directory, id + RECORD_EXTENSION);

  async function update(record) {
    // A rename is atomic, so a crash cannot leave half a record.
    const temporaryFile = new File(directory, `${record.id}.tmp`);
    temporaryFile.write(JSON.stringify(record));
    await temporaryFile.move(getRecordFile(record.id), { overwrite: true });
  }

  return {
    update,

    async add(record, uri) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(getContentFile(record.id));
      await update(record);
    },

    async list() {
      if (!directory.exists) return [];
      const recordFiles = directory.list().filter((file) => file.extension === RECORD_EXTENSION);
      return Promise.all(recordFiles.map((file) => file.json()));
    },

    async withContentUri(id, callback) {
      return callback(getContentFile(id).uri);
    },

    async remove(id) {
      for (const file of [getRecordFile(id), getContentFile(id)]) {
        if (file.exists) file.delete();
      }
    },

    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
