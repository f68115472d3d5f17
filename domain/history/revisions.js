import { diffField } from './diffTask.js';

export const BURST_GAP_MS = 2 * 60_000;
const TYPED_FIELDS = ['title', 'notes', 'checklist'];

/** Combines consecutive diffs, given newest first, into one. */
export function mergeDiffs(diffs) {
  const ranges = {};
  for (const [field, older] of diffs.flatMap(Object.entries)) {
    const newer = ranges[field] ?? older;
    ranges[field] =
      field === 'checklist'
        ? { from: { ...newer.from, ...older.from }, to: { ...older.to, ...newer.to } }
        : { from: older.from, to: newer.to };
  }
  return Object.fromEntries(
    Object.entries(ranges)
      .map(([field, { from, to }]) => [field, diffField(field, from, to)])
      .filter(([, change]) => change)
  );
}

function getTypedField({ diff }) {
  const fields = Object.keys(diff);
  return fields.length === 1 && TYPED_FIELDS.includes(fields[0]) ? fields[0] : null;
}

function isSameBurst(newer, older) {
  return (
    getTypedField(newer) !== null &&
    getTypedField(newer) === getTypedField(older) &&
    newer.changedBy === older.changedBy &&
    newer.changedAt - older.changedAt <= BURST_GAP_MS
  );
}

/** Collapses each burst of typing in `revisions`, given newest first, into its last revision. */
export function collapseBursts(revisions) {
  const bursts = [];
  for (const revision of revisions) {
    const burst = bursts.at(-1);
    if (burst && isSameBurst(burst.at(-1), revision)) burst.push(revision);
    else bursts.push([revision]);
  }
  return bursts
    .map((burst) => ({ ...burst[0], diff: mergeDiffs(burst.map((revision) => revision.diff)) }))
    .filter((entry) => Object.keys(entry.diff).length > 0);
}

/** Returns a change's `tags` field that turns the list `current` into the list `target`. */
export function buildTagChanges(current, target) {
  return Object.fromEntries([
    ...current.filter((tag) => !target.includes(tag)).map((tag) => [tag, false]),
    ...target.filter((tag) => !current.includes(tag)).map((tag) => [tag, true]),
  ]);
}

function buildUndoFields(field, { from, to }) {
  switch (field) {
    case 'projectId':
    case 'deleted':
      return {};
    case 'due':
      return typeof from === 'number' ? { deadline: from } : { dueDay: from };
    case 'tags':
      return { tags: buildTagChanges(to, from) };
    default:
      return { [field]: from };
  }
}

/**
 * Returns the change fields that take a task back to `version`, in its present project.
 * `revisions`, given newest first, must include every later one.
 */
export function buildRestoreFields(revisions, version) {
  const laterRevisions = revisions.filter((revision) => revision.version > version);
  const diff = mergeDiffs(laterRevisions.map((revision) => revision.diff));
  return Object.assign({}, ...Object.entries(diff).map((entry) => buildUndoFields(...entry)));
}
