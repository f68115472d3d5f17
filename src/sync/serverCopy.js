import { dequal } from 'dequal/lite';

import { RETENTION_MS } from '../../domain/limits';
import { getMoveTombstoneId, predatesTombstone } from '../../domain/tasks/moveTombstone';
import { PROJECT_ENTITIES } from './feeds';
import { createTables } from './tables';

/** The last known server state, in memory. */
export function createServerCopy() {
  const tables = createTables();
  // Kept, because a delayed reply or page can still carry rows from before the move.
  const moveTombstones = new Map();

  const setRows = (entity, rows) =>
    tables.update(
      entity,
      rows.map((row) => [row.id, row])
    );

  function removeWhere(entity, isRemoved) {
    const rows = tables.getRows(entity).filter(isRemoved);
    tables.update(
      entity,
      rows.map((row) => [row.id, undefined])
    );
  }

  /** True for the state that a task, or its comment or file, had before the task was moved. */
  function isMovedAway(entity, row) {
    const taskId = entity === 'task' ? row.id : row.taskId;
    const tombstone = moveTombstones.get(getMoveTombstoneId(taskId, row.projectId));
    if (!tombstone || !PROJECT_ENTITIES.includes(entity)) return false;
    if (entity === 'task') return row.version <= tombstone.version;
    const hasMovedBack = tables.getRow('task', taskId)?.projectId === row.projectId;
    return !hasMovedBack && predatesTombstone(row, tombstone);
  }

  function isSuperseded(entity, row) {
    return isMovedAway(entity, row) || row.version < tables.getRow(entity, row.id)?.version;
  }

  function applyMoveTombstones(tombstones) {
    if (tombstones.length === 0) return;
    tombstones.forEach((tombstone) => moveTombstones.set(tombstone.id, tombstone));
    PROJECT_ENTITIES.forEach((entity) => removeWhere(entity, (row) => isMovedAway(entity, row)));
  }

  /** Takes rows from a query. */
  function putRows(entity, rows) {
    const isNew = (row) =>
      !isSuperseded(entity, row) && !dequal(row, tables.getRow(entity, row.id));
    setRows(
      entity,
      rows.filter((row) => !row.movedTaskId && isNew(row))
    );
    applyMoveTombstones(rows.filter((row) => row.movedTaskId));
  }

  /** Takes the `{ entity, row }` items of a write's reply, which a listener may have overtaken. */
  function putReplyRows(items) {
    // Projects go first, because a project's rows are kept only while the project is.
    for (const entity of new Set(['project', ...items.map((item) => item.entity)])) {
      const rows = items.filter((item) => item.entity === entity).map((item) => item.row);
      const isHeld = (row) => row.version === tables.getRow(entity, row.id)?.version;
      const isOrphan = (row) =>
        PROJECT_ENTITIES.includes(entity) && !tables.getRow('project', row.projectId);
      putRows(
        entity,
        rows.filter((row) => !isHeld(row) && !isOrphan(row))
      );
    }
  }

  /** Removes the rows of every project that the copy does not hold. */
  function removeOrphans() {
    for (const entity of PROJECT_ENTITIES) {
      removeWhere(entity, (row) => !tables.getRow('project', row.projectId));
    }
  }

  /** The server purges these without leaving a tombstone. */
  function removeExpired(entity, now) {
    removeWhere(entity, (row) => row.deletedAt && row.deletedAt < now - RETENTION_MS);
  }

  return { ...tables, setRows, putRows, putReplyRows, removeWhere, removeOrphans, removeExpired };
}
