import { compareByPosition } from './positions.js';

/** The task's checklist items with their `id`, in display order. */
export function listChecklistItems(task) {
  return Object.entries(task.checklist)
    .map(([id, item]) => ({ ...item, id }))
    .sort(compareByPosition);
}
