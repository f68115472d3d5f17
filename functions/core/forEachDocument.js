const PAGE_SIZE = 100;

/**
 * Calls `processDocument(snapshot)` for each result of the ordered `query`, one page at a time and
 * for at most `maxPageCount` pages.
 * A failing document does not block the others; the failures are thrown together at the end.
 */
export async function forEachDocument(query, processDocument, { maxPageCount = Infinity } = {}) {
  const errors = [];
  let page = await query.limit(PAGE_SIZE).get();
  for (let pageCount = 1; !page.empty; pageCount += 1) {
    const results = await Promise.allSettled(
      page.docs.map((snapshot) => processDocument(snapshot))
    );
    errors.push(
      ...results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason)
    );
    if (page.size < PAGE_SIZE || pageCount === maxPageCount) break;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `processDocument failed for ${errors.length} documents`);
  }
}
