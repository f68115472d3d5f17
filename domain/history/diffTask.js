import { dequal } from 'dequal';

const RECORDED_FIELDS = [
  'title',
  'projectId',
  'quadrant',
  'ownerId',
  'status',
  'startDate',
  'due',
  'repeat',
  'tags',
  'notes',
  'deleted',
];

// A day's `deadline` follows the assignee's zone, so only the day counts as a change.
function getRecordedValue(task, field) {
  if (field === 'due') return task.dueDay ?? task.deadline ?? null;
  if (field === 'deleted') return Boolean(task.deletedAt);
  return task[field] ?? null;
}

function diffChecklist(before, after) {
  const changedIds = Object.keys({ ...before, ...after }).filter(
    (id) => before[id]?.text !== after[id]?.text || before[id]?.done !== after[id]?.done
  );
  if (changedIds.length === 0) return null;
  const pickItems = (items) => Object.fromEntries(changedIds.map((id) => [id, items[id] ?? null]));
  return { from: pickItems(before), to: pickItems(after) };
}

/** Returns `{ from, to }`, or null if the values are equal. Checklists keep changed items only. */
export function diffField(field, from, to) {
  if (field === 'checklist') return diffChecklist(from, to);
  return dequal(from, to) ? null : { from, to };
}

/**
 * Returns `{ field: { from, to } }` for what differs between two versions of a task. Positions
 * are left out, so reordering gives an empty diff. `due` is a day, an instant or null.
 */
export function diffTask(before, after) {
  const entries = RECORDED_FIELDS.map((field) => [
    field,
    diffField(field, getRecordedValue(before, field), getRecordedValue(after, field)),
  ]);
  entries.push(['checklist', diffField('checklist', before.checklist, after.checklist)]);
  return Object.fromEntries(entries.filter(([, change]) => change));
}
