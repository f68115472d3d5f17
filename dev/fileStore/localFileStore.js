import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'file-store');
const getCopy = (key) => new File(getDirectory(), key);

/** The FileStore stand-in for phones: keeps each file on the device and mirrors it to the launcher. */
export const localFileStore = {
  async upload({ key, uri, uploadUrl }, onProgress, signal) {
    const file = new File(uri);
    const { status } = await file.upload(uploadUrl, {
      httpMethod: 'PUT',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      signal,
    });
    if (status !== 204) throw new Error(`Mirror responded with status ${status}`);
    getDirectory().create({ idempotent: true });
    await file.copy(getCopy(key), { overwrite: true });
  },

  async getUrl(key) {
    const copy = getCopy(key);
    return copy.exists ? copy.uri : null;
  },

  async remove(key) {
    const copy = getCopy(key);
    if (copy.exists) copy.delete();
  },
};
