import { planWrites } from '../../domain/changes/planWrites';
import { getSeriesId } from '../../domain/tasks/occurrences';
import { createTables } from './tables';

// A change that is not stored yet has no sequence, and will get the highest one.
const getSortKey = (change) => change.sequence ?? Number.MAX_SAFE_INTEGER;

/**
 * What screens show: `copy` with the pending changes laid over it.
 * Changes are grouped by row, or by series for a repeating task, so that an edit replays only
 * the changes of its own group.
 */
export function createOverlay(copy, userId) {
  const view = createTables();
  const groups = new Map();
  const getGroupKey = (entity, id) => `${entity}/${getSeriesId(id)}`;

  /** Returns the `[id, row]` entries that bring the view up to date for one group. */
  function replayGroup(group) {
    const pendingRows = new Map();
    const readGroupRow = (id) => pendingRows.get(id) ?? copy.getRow(group.entity, id);
    const read = (entity, id) =>
      getGroupKey(entity, id) === group.key ? readGroupRow(id) : view.getRow(entity, id);

    const changes = [...group.changes.values()].sort((a, b) => getSortKey(a) - getSortKey(b));
    for (const change of changes) {
      for (const write of planWrites(change, { read, actorId: userId, now: change.createdAt })) {
        if (write.entity === group.entity) pendingRows.set(write.row.id, write.row);
      }
    }

    const affectedIds = [...group.rowIds, ...pendingRows.keys()];
    group.rowIds = [...pendingRows.keys()];
    if (changes.length === 0) groups.delete(group.key);
    return affectedIds.map((id) => [id, readGroupRow(id)]);
  }

  function refreshView(entity, staleGroups, copyEntries = []) {
    const replayedEntries = [...new Set(staleGroups)].flatMap(replayGroup);
    view.update(entity, new Map([...copyEntries, ...replayedEntries]));
  }

  function getOrCreateGroup({ entity, entityId }) {
    const key = getGroupKey(entity, entityId);
    if (!groups.has(key)) groups.set(key, { key, entity, changes: new Map(), rowIds: [] });
    return groups.get(key);
  }

  function updatePending({ added = [], removed = [] }) {
    removed.forEach((change) => getOrCreateGroup(change).changes.delete(change.id));
    added.forEach((change) => getOrCreateGroup(change).changes.set(change.id, change));

    const staleGroups = [...removed, ...added].map(getOrCreateGroup);
    // A task reads its project, and a comment its task, so those entities are replayed first.
    const entities = new Set([
      'user',
      'project',
      'task',
      ...staleGroups.map((group) => group.entity),
    ]);
    for (const entity of entities) {
      refreshView(
        entity,
        staleGroups.filter((group) => group.entity === entity)
      );
    }
  }

  copy.subscribe((entity, updates) => {
    const findGroup = ({ id }) => groups.get(getGroupKey(entity, id));
    const staleGroups = groups.size > 0 ? updates.map(findGroup).filter(Boolean) : [];
    refreshView(
      entity,
      staleGroups,
      updates.map(({ id, after }) => [id, after])
    );
  });

  return { view, updatePending, hasPending: (entity, id) => groups.has(getGroupKey(entity, id)) };
}
