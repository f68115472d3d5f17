import uFuzzy from '@leeoniya/ufuzzy';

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

/** Returns a Map from each of `terms` to the indexes of the titles that have it with one typo. */
function findTypoMatches(titles, terms) {
  const findIndexes = (term) =>
    TYPO_TOLERANT_TERM.test(term) ? typoMatcher.filter(titles, term) : [];
  return new Map(terms.map((term) => [term, new Set(findIndexes(term))]));
}

function findCommentedTaskIds(comments, term) {
  const matches = comments.filter((comment) => getFoldedRow(comment, foldComment).includes(term));
  return new Set(matches.map((comment) => comment.taskId));
}

/**
 * Returns the `tasks` that have each of the folded `terms` in their title, details or `comments`,
 * in their given order. If no title has every term, titles that match with a typo follow.
 */
export function searchTasks(tasks, comments, terms) {
  if (terms.length === 0) return tasks;
  const foldedTasks = tasks.map((task) => getFoldedRow(task, foldTask));
  const titles = foldedTasks.map(({ title }) => title);
  const commentedTaskIds = new Map(
    terms.map((term) => [term, findCommentedTaskIds(comments, term)])
  );

  const hasTerm = (index, term) =>
    titles[index].includes(term) ||
    foldedTasks[index].details.includes(term) ||
    commentedTaskIds.get(term).has(tasks[index].id);
  const isExactMatch = (index) => terms.every((term) => hasTerm(index, term));

  const exactMatches = tasks.filter((_task, index) => isExactMatch(index));
  if (titles.some((title) => terms.every((term) => title.includes(term)))) return exactMatches;

  const typoMatches = findTypoMatches(titles, terms);
  const isCloseMatch = (index) =>
    !isExactMatch(index) &&
    terms.every((term) => typoMatches.get(term).has(index) || hasTerm(index, term));
  return [...exactMatches, ...tasks.filter((_task, index) => isCloseMatch(index))];
}
