import uFuzzy from '@leeoniya/ufuzzy';

import { groupBy } from '../groupBy.js';
import { foldText } from './foldText.js';

// uFuzzy builds a regular expression from the term without escaping it, so it gets letters only.
const TYPO_TOLERANT_TERM = /^[\p{L}\p{M}]{3,40}$/u;

const typoMatcher = uFuzzy({
  intraMode: 1,
  interSplit: '\\s+',
  intraChars: '\\S',
  // A short term allows fewer kinds of typo, or it would match nearly every title.
  intraRules: ({ length }) => ({
    intraSlice: [length > 4 ? 0 : 1, Infinity],
    intraIns: 1,
    intraTrn: 1,
    intraSub: length > 3 ? 1 : 0,
    intraDel: length > 3 ? 1 : 0,
  }),
});

// Rows are immutable, so a folded text is valid for as long as its row exists.
const foldedRows = new WeakMap();

function getFoldedRow(row, foldRow) {
  if (!foldedRows.has(row)) foldedRows.set(row, foldRow(row));
  return foldedRows.get(row);
}

/** Returns the searchable texts of `task` other than its title, as `{ source, text }`. */
export function listTaskDetails(task) {
  return [
    { source: 'notes', text: task.notes },
    ...Object.values(task.checklist).map(({ text }) => ({ source: 'checklist', text })),
    ...task.tags.map((tag) => ({ source: 'tag', text: `#${tag}` })),
  ];
}

function foldTask(task) {
  const details = listTaskDetails(task).map(({ text }) => text);
  return { title: foldText(task.title), details: foldText(details.join('\n')) };
}

const foldComment = (comment) => foldText(comment.body);

export function groupCommentsByTask(comments) {
  return groupBy(comments, (comment) => comment.taskId);
}

function buildEntry(task, comments = []) {
  const { title, details } = getFoldedRow(task, foldTask);
  const bodies = comments.map((comment) => getFoldedRow(comment, foldComment));
  return { task, title, details, bodies };
}

/** The `tasks` whose texts, or whose comments' texts, are not in the cache of folded texts. */
export function listUnfoldedTasks(tasks, commentsByTask) {
  const isUnfolded = (row) => !foldedRows.has(row);
  return tasks.filter((task) => isUnfolded(task) || commentsByTask.get(task.id)?.some(isUnfolded));
}

/** Fills the cache of folded texts for `tasks` and their comments. */
export function prefoldTexts(tasks, commentsByTask) {
  tasks.forEach((task) => buildEntry(task, commentsByTask.get(task.id)));
}

function hasTerm({ title, details, bodies }, term) {
  return (
    title.includes(term) || details.includes(term) || bodies.some((body) => body.includes(term))
  );
}

function findTypoTolerantMatches(entries, terms) {
  let matches = entries;
  for (const term of terms) {
    const titles = matches.map(({ title }) => title);
    const typoIndexes = new Set(
      TYPO_TOLERANT_TERM.test(term) ? typoMatcher.filter(titles, term) : []
    );
    matches = matches.filter((entry, index) => typoIndexes.has(index) || hasTerm(entry, term));
  }
  return matches;
}

/**
 * Returns `searchTasks(terms)`, which lists the `tasks` that have each of the folded `terms` in
 * their title, details or comments, in their given order. If no title has every term, titles that
 * match with a typo follow.
 */
export function createTaskSearch(tasks, commentsByTask) {
  let entries;
  return function searchTasks(terms) {
    if (terms.length === 0) return tasks;
    entries ??= tasks.map((task) => buildEntry(task, commentsByTask.get(task.id)));

    const exactMatches = entries.filter((entry) => terms.every((term) => hasTerm(entry, term)));
    const hasExactTitle = exactMatches.some(({ title }) =>
      terms.every((term) => title.includes(term))
    );
    const matches = hasExactTitle
      ? exactMatches
      : [...new Set([...exactMatches, ...findTypoTolerantMatches(entries, terms)])];
    return matches.map(({ task }) => task);
  };
}
