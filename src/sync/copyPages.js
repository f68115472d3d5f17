// Small enough that an edit rewrites little and a page stays under Android's 2 MB row limit;
// large enough that 10,000 tasks load in a few hundred reads.
const PAGE_SIZE = 16;

/** Assigns each row to a fixed-size page, and tracks the pages that need storing. */
export function createCopyPages() {
  const pages = [];
  const pageIndexByRowKey = new Map();
  const openIndexes = new Set();
  const dirtyIndexes = new Set();

  function findOpenIndex() {
    const [index] = openIndexes;
    return index ?? pages.push(new Map()) - 1;
  }

  function updateOpenIndexes(index) {
    if (pages[index].size < PAGE_SIZE) openIndexes.add(index);
    else openIndexes.delete(index);
  }

  return {
    getPageCount: () => pages.length,

    /** Appends a stored page of `[entity, row]` items. Returns those not on an earlier page. */
    loadPage(items) {
      const page = new Map();
      const index = pages.push(page) - 1;
      for (const item of items) {
        const rowKey = `${item[0]}/${item[1].id}`;
        if (pageIndexByRowKey.has(rowKey)) continue;
        pageIndexByRowKey.set(rowKey, index);
        page.set(rowKey, item);
      }
      updateOpenIndexes(index);
      return [...page.values()];
    },

    /** An undefined `row` removes the id. */
    setRow(entity, id, row) {
      const rowKey = `${entity}/${id}`;
      const index = pageIndexByRowKey.get(rowKey) ?? findOpenIndex();
      if (row) {
        pages[index].set(rowKey, [entity, row]);
        pageIndexByRowKey.set(rowKey, index);
      } else {
        pages[index].delete(rowKey);
        pageIndexByRowKey.delete(rowKey);
      }
      updateOpenIndexes(index);
      dirtyIndexes.add(index);
    },

    markAllDirty() {
      pages.forEach((_, index) => dirtyIndexes.add(index));
    },

    /** Returns `[index, items]` for each page that changed since the last call. */
    takeDirtyPages() {
      const dirtyPages = [...dirtyIndexes].map((index) => [index, [...pages[index].values()]]);
      dirtyIndexes.clear();
      return dirtyPages;
    },
  };
}
