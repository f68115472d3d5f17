import { MAX_TITLE_LENGTH } from '../limits.js';
import { DEFAULT_QUADRANT } from '../tasks/quadrants.js';
import { truncateText } from '../text/plainText.js';
import { removeMailAddresses } from '../text/removeMailAddresses.js';

/** An item is a task as a reader found it, before the app's limits apply. */
export function createItem(fields) {
  return {
    // Null in formats whose records have no line of their own.
    line: null,
    // The file's own identifiers.
    key: '',
    parentKey: '',
    // The items that this one waits on.
    blockers: new Set(),
    // Empty for the project that is named after the file.
    projectKey: '',
    title: '',
    notes: '',
    // The file's name for the priority (empty for none), and its default quadrant.
    priority: '',
    quadrant: DEFAULT_QUADRANT,
    // `{ name, email }`
    assignee: null,
    status: 'open',
    createdAt: null,
    completedAt: null,
    startDate: null,
    dueDay: null,
    deadline: null,
    repeat: null,
    tags: [],
    // `{ text, done }`
    checklist: [],
    // `{ body, authorName, createdAt }`
    comments: [],
    // Lines for the notes, from values that have no task field.
    extras: [],
    // `{ reason, value }`
    warnings: [],
    ...fields,
  };
}

export function addExtra(item, label, value) {
  if (value) item.extras.push(`${label}: ${value}`);
}

export function addPersonExtra(item, label, name) {
  if (name) addExtra(item, label, removeMailAddresses(name));
}

export function addWarning(item, reason, value = '') {
  item.warnings.push({ reason, value });
}

/** Keeps a `value` that could not be converted in the notes, and reports it. */
export function keepUnreadValue(item, reason, label, value) {
  addExtra(item, label, value);
  addWarning(item, reason, value);
}

/** `start` and `due` are `{ day, instant }` or null; `instant` is null for a whole day. */
export function setSchedule(item, { start, due }) {
  item.deadline = due?.instant ?? null;
  item.dueDay = due && due.instant === null ? due.day : null;
  // Several apps repeat the due date as the start date of a task that has none.
  item.startDate = start && start.day !== due?.day ? start.day : null;
}

export function createAssignee(name, email = '') {
  return name || email ? { name: name || email, email } : null;
}

/** A file's title can have any length, and the notes of every other task can repeat it. */
export function joinTitles(items) {
  return [...items].map(({ title }) => truncateText(title, MAX_TITLE_LENGTH)).join(', ');
}

export function splitList(text) {
  return text
    .split(/[,;\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}
