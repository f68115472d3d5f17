import { buildTagChanges } from './revisions.js';

function describeValueChange(from, to) {
  if (!from) return { kind: 'set', to };
  return to ? { kind: 'changed', from, to } : { kind: 'cleared', from };
}

function listItemChanges(from, to) {
  const changes = from?.text === to?.text ? [] : [describeValueChange(from?.text, to?.text)];
  if (to && to.done !== Boolean(from?.done)) {
    changes.push({ kind: to.done ? 'checked' : 'unchecked', to: to.text });
  }
  return changes;
}

function listFieldChanges(field, { from, to }) {
  if (field === 'checklist') {
    const getPosition = (id) => (to[id] ?? from[id]).position;
    const itemIds = Object.keys(to).sort((a, b) => getPosition(a) - getPosition(b));
    return itemIds.flatMap((id) => listItemChanges(from[id], to[id]));
  }
  if (field === 'tags') {
    return Object.entries(buildTagChanges(from, to)).map(([tag, isAdded]) =>
      isAdded ? describeValueChange(null, tag) : describeValueChange(tag, null)
    );
  }
  if (field === 'status' && to === 'done') return [{ kind: 'completed' }];
  return [describeValueChange(from, to)];
}

/** Flattens a diff into `{ field, kind, from, to }`, with one for each tag and checklist item. */
export function listChanges(diff) {
  return Object.entries(diff).flatMap(([field, range]) =>
    listFieldChanges(field, range).map((change) => ({ field, ...change }))
  );
}
