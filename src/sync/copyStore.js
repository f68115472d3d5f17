import { parseStoredJson } from './accountStorage';
import { createCopyPages } from './copyPages';
import { decodePage, encodePage } from './pageFormat';

const PREFIX = 'copy/';
const MANIFEST_KEY = `${PREFIX}manifest`;
const PAGE_PREFIX = `${PREFIX}page/`;

function decodeEntry([key, text]) {
  return [key, key === MANIFEST_KEY ? parseStoredJson(text) : decodePage(text)];
}

/** Keeps `copy` and the feeds' cursors on the device. Only one browser tab writes them. */
export function createCopyStore(storage, copy) {
  const pages = createCopyPages();
  let cursors = {};
  // The manifest on the device, or null if it is unknown or does not describe these pages.
  let storedManifest = null;
  let isWriter = false;
  let isEvicted = false;
  let lastWrite = Promise.resolve();

  async function load() {
    // An unreadable copy is only a cache miss.
    const values = new Map(await storage.mapEntries(PREFIX, decodeEntry).catch(() => []));
    const manifest = values.get(MANIFEST_KEY);
    const rowsByEntity = {};
    let isIntact = Number.isInteger(manifest?.pageCount) && Boolean(manifest.cursors);

    for (let index = 0; index < manifest?.pageCount; index++) {
      const items = values.get(PAGE_PREFIX + index);
      const loadedItems = pages.loadPage(items ?? []);
      if (loadedItems.length !== items?.length) isIntact = false;
      for (const [entity, row] of loadedItems) (rowsByEntity[entity] ??= []).push(row);
    }
    // Without its cursors, a damaged copy is shown as it is and then fetched whole.
    if (isIntact) {
      storedManifest = manifest;
      cursors = manifest.cursors;
    }

    Object.entries(rowsByEntity).forEach(([entity, rows]) => copy.setRows(entity, rows));
    copy.subscribe((entity, updates) => {
      updates.forEach(({ id, after }) => pages.setRow(entity, id, after));
      flush();
    });
  }

  async function writeManifest(manifest) {
    await storage.setMany([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    storedManifest = manifest;
  }

  /** Prepares to overwrite pages that are damaged, or that another tab laid out differently. */
  async function resetStoredPages() {
    const pageCount = pages.getPageCount();
    await writeManifest({ pageCount, cursors: {} });
    const isSurplus = (key) => Number(key.slice(PAGE_PREFIX.length)) >= pageCount;
    await storage.removeMany((await storage.getKeys(PAGE_PREFIX)).filter(isSurplus));
    pages.markAllDirty();
  }

  // A cursor must never be on the device without its rows: it is added after them, and removed
  // before them.
  async function writeChanges() {
    if (!isWriter || isEvicted) return;
    if (!storedManifest) await resetStoredPages();

    const manifest = { pageCount: pages.getPageCount(), cursors };
    const entries = pages
      .takeDirtyPages()
      .map(([index, items]) => [PAGE_PREFIX + index, encodePage(items)]);

    const storedCursors = Object.entries(storedManifest.cursors);
    const keptCursors = storedCursors.filter(([feedKey]) => feedKey in manifest.cursors);
    if (keptCursors.length < storedCursors.length) {
      await writeManifest({ ...storedManifest, cursors: Object.fromEntries(keptCursors) });
    }
    if (entries.length > 0) await storage.setMany(entries);
    const isSameManifest =
      manifest.cursors === storedManifest.cursors &&
      manifest.pageCount === storedManifest.pageCount;
    if (!isSameManifest) await writeManifest(manifest);
  }

  async function removeStoredCopy() {
    isEvicted = true;
    await storage.removeMany([MANIFEST_KEY]);
    await storage.removePrefix(PREFIX);
  }

  function runInOrder(write) {
    // If eviction fails too, the old manifest stays, and its cursors are still valid.
    lastWrite = lastWrite.then(write).catch(() => {});
    return lastWrite;
  }

  /** Resolves once the device holds everything in memory, or the copy is evicted. */
  function flush() {
    return runInOrder(() => writeChanges().catch(removeStoredCopy));
  }

  return {
    load,
    flush,
    /** Frees the copy's space. It stays in memory, and is stored again after a restart. */
    evict: () => runInOrder(removeStoredCopy),
    getCursor: (feedKey) => cursors[feedKey],

    setCursor(feedKey, cursor) {
      cursors = { ...cursors, [feedKey]: cursor };
      flush();
    },

    keepCursors(feedKeys) {
      const entries = Object.entries(cursors).filter(([feedKey]) => feedKeys.has(feedKey));
      if (entries.length < Object.keys(cursors).length) cursors = Object.fromEntries(entries);
      flush();
    },

    /** `isTakeover` means that another tab may have written since `load`. */
    startWriting({ isTakeover }) {
      isWriter = true;
      // The previous writer may have stored pages since this tab evicted the copy.
      isEvicted = false;
      if (isTakeover) storedManifest = null;
      flush();
    },

    async stopWriting() {
      isWriter = false;
      await lastWrite;
    },
  };
}
