/** A row is a document's data with its `id`, and `updatedAt` in epoch milliseconds. */
export function toRow(id, data) {
  return data && { ...data, id, updatedAt: data.updatedAt?.toMillis() ?? null };
}
