import { removeMarkup } from '../text/removeMarkup.js';
import { foldText } from './foldText.js';
import { listTaskDetails } from './searchTasks.js';

const CONTEXT_BEFORE_LENGTH = 24;
const PASSAGE_LENGTH = 160;
// The excerpt for a longer term may start at the beginning of the text.
const MAX_TERM_LENGTH = 100;

// Folding changes lengths, so matches are mapped back through the source index of each code unit.
function foldCharacters(characters) {
  const foldedCharacters = characters.map(foldText);
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array(folded.length).fill(index)
  );
  return { foldedText: foldedCharacters.join(''), foldedCharacters, sourceIndexes };
}

/** Splits `text` into `{ text, isMatch }` segments around each occurrence of the folded `terms`. */
export function splitByMatches(text, terms) {
  const characters = Array.from(text);
  const { foldedText, foldedCharacters, sourceIndexes } = foldCharacters(characters);
  const matchFlags = characters.map(() => false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      const end = start + term.length;
      matchFlags.fill(true, sourceIndexes[start], sourceIndexes[end - 1] + 1);
      start = foldedText.indexOf(term, end);
    }
  }

  const segments = [];
  characters.forEach((character, index) => {
    const lastSegment = segments[segments.length - 1];
    const isAccent = foldedCharacters[index] === '';
    if (lastSegment && (isAccent || lastSegment.isMatch === matchFlags[index])) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch: matchFlags[index] });
    }
  });
  return segments;
}

// Mapping every character of long notes is slow, so only the window that holds the match is mapped.
function findMatchIndex(characters, term) {
  for (let start = 0; start < characters.length; start += MAX_TERM_LENGTH) {
    const windowCharacters = characters.slice(start, start + 2 * MAX_TERM_LENGTH);
    if (foldText(windowCharacters.join('')).includes(term)) {
      const { foldedText, sourceIndexes } = foldCharacters(windowCharacters);
      return start + (sourceIndexes[foldedText.indexOf(term)] ?? 0);
    }
  }
  return 0;
}

function getExcerpt(text, term) {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const matchIndex = findMatchIndex(characters, term);
  if (matchIndex <= CONTEXT_BEFORE_LENGTH) return characters.slice(0, PASSAGE_LENGTH).join('');

  const earliestIndex = matchIndex - CONTEXT_BEFORE_LENGTH;
  const start = earliestIndex + characters.slice(earliestIndex, matchIndex).indexOf(' ') + 1;
  return `…${characters.slice(start, start + PASSAGE_LENGTH).join('')}`;
}

/** Returns `{ source, text }` around the first term that the title lacks, or null. */
export function findPassage(task, comments, terms) {
  const title = foldText(task.title);
  const candidates = [
    { source: 'notes', text: removeMarkup(task.notes) },
    // These include the notes as typed, for a term that is only in a link's URL.
    ...listTaskDetails(task),
    ...comments.map(({ body }) => ({ source: 'comment', text: body })),
  ];
  for (const term of terms.filter((candidateTerm) => !title.includes(candidateTerm))) {
    const match = candidates.find(({ text }) => foldText(text).includes(term));
    if (match) return { source: match.source, text: getExcerpt(match.text, term) };
  }
  return null;
}
