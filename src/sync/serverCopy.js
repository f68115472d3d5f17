import { dequal } from 'dequal/lite';

import { RETENTION_MS } from '../../domain/limits';
import { PROJECT_ENTITIES } from './feeds';
import { createTables } from './tables';

const TASK_CHILD_ENTITIES = ['comment', 'attachment'];

/** The last known server state, in memory. */
export function createServerCopy() {
  const tables = createTables();
  // Keeps a reply that was delayed past a move from putting the task back in its old project.
  const movedVersionsByTaskId = new Map();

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

  function isSuperseded(entity, row) {
    if (entity === 'task' && row.version <= movedVersionsByTaskId.get(row.id)) return true;
    return row.version < tables.getRow(entity, row.id)?.version;
  }

  function applyMoveTombstone({ movedTaskId, projectId, version }) {
    const knownVersion = movedVersionsByTaskId.get(movedTaskId) ?? 0;
    movedVersionsByTaskId.set(movedTaskId, Math.max(version, knownVersion));

    if (tables.getRow('task', movedTaskId)?.version <= version) {
      tables.update('task', [[movedTaskId, undefined]]);
    }
    const hasMovedBack = tables.getRow('task', movedTaskId)?.projectId === projectId;
    if (hasMovedBack) return;
    for (const entity of TASK_CHILD_ENTITIES) {
      removeWhere(entity, (row) => row.taskId === movedTaskId && row.projectId === projectId);
    }
  }

  /** Takes rows from a query. */
  function putRows(entity, rows) {
    const isNew = (row) =>
      !isSuperseded(entity, row) && !dequal(row, tables.getRow(entity, row.id));
    setRows(
      entity,
      rows.filter((row) => !row.movedTaskId && isNew(row))
    );
    rows.filter((row) => row.movedTaskId).forEach(applyMoveTombstone);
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
