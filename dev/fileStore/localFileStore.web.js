import { createStore, del, get, set } from 'idb-keyval';

const copies = createStore('fourmost-local-file-store', 'files');

// fetch reports no upload progress.
function putBlob(url, blob, onProgress, signal) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      if (request.status === 204) resolve();
      else reject(new Error(`Mirror responded with status ${request.status}`));
    };
    signal?.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.send(blob);
  });
}

/** The FileStore stand-in for browsers: keeps each file in IndexedDB and mirrors it to the launcher. */
export const localFileStore = {
  async upload({ key, uri, uploadUrl }, onProgress, signal) {
    const blob = await (await fetch(uri, { signal })).blob();
    await putBlob(uploadUrl, blob, onProgress, signal);
    await set(key, blob, copies);
  },

  async getUrl(key) {
    const blob = await get(key, copies);
    return blob ? URL.createObjectURL(blob) : null;
  },

  remove: (key) => del(key, copies),
};
