/** Rows by entity and id. Listeners get `(entity, [{ id, before, after }])` for each update. */
export function createTables() {
  const tables = new Map();
  const listeners = new Set();

  function getTable(entity) {
    if (!tables.has(entity)) tables.set(entity, { rows: new Map(), revision: 0 });
    return tables.get(entity);
  }

  /** `entries` are `[id, row]` pairs. An undefined row removes the id. */
  function update(entity, entries) {
    const table = getTable(entity);
    const updates = [];
    for (const [id, after] of entries) {
      const before = table.rows.get(id);
      if (before === after) continue;
      if (after) table.rows.set(id, after);
      else table.rows.delete(id);
      updates.push({ id, before, after });
    }
    if (updates.length === 0) return;
    table.revision += 1;
    listeners.forEach((listener) => listener(entity, updates));
  }

  return {
    update,
    getRow: (entity, id) => getTable(entity).rows.get(id),
    getRows: (entity) => [...getTable(entity).rows.values()],
    getRevision: (entity) => getTable(entity).revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
