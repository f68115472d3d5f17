import { dequal } from 'dequal/lite';

import { parseStoredJson } from './accountStorage';

// A stored task omits fields that have these values, which are two fifths of its length.
// They are part of the storage format: changing one changes what stored pages mean.
const TASK_DEFAULTS = {
  notes: '',
  status: 'open',
  slidToUrgent: false,
  ownerId: null,
  assignedBy: null,
  completedAt: null,
  completedBy: null,
  startDate: null,
  dueDay: null,
  deadline: null,
  urgencyDismissedFor: null,
  repeat: null,
  notesReplacedAt: null,
  deletedAt: null,
  updatedFrom: null,
  tags: [],
  blockedBy: [],
  checklist: {},
  appliedSequences: {},
};

function omitDefaults(task) {
  const isStored = ([name, value]) => !dequal(value, TASK_DEFAULTS[name]);
  return Object.fromEntries(Object.entries(task).filter(isStored));
}

const restoreDefaults = (task) => ({ ...TASK_DEFAULTS, ...task });

function mapTasks(items, mapTask) {
  return items.map(([entity, row]) => [entity, entity === 'task' ? mapTask(row) : row]);
}

/** `items` are `[entity, row]` pairs. */
export function encodePage(items) {
  return JSON.stringify(mapTasks(items, omitDefaults));
}

/** Undefined for a missing or damaged page. */
export function decodePage(text) {
  const items = parseStoredJson(text);
  const isValid = Array.isArray(items) && items.every((item) => typeof item?.[1]?.id === 'string');
  return isValid ? mapTasks(items, restoreDefaults) : undefined;
}
