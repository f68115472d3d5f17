import { taskFieldsSchema } from '../changes/changeSchema.js';
import { MAX_TAG_COUNT } from '../limits.js';

const QUADRANT_PATTERN = /(?<!\S)!([1-4])(?=[,.;]?(?:\s|$))/g;
// A tag starts with a letter, so that "#123" stays a ticket number.
const TAG_PATTERN = /(?<!\S)#(\p{L}[\p{L}\p{M}\p{N}_/-]*)(?=[,.;]?(?:\s|$))/gu;

const findMarkers = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    value: match[1],
  }));

export const findQuadrantPhrases = (text) =>
  findMarkers(text, QUADRANT_PATTERN).map((phrase) => ({ ...phrase, value: Number(phrase.value) }));

export const findTagPhrases = (text) =>
  findMarkers(text, TAG_PATTERN)
    .filter(({ value }) => taskFieldsSchema.safeParse({ tags: { [value]: true } }).success)
    .slice(0, MAX_TAG_COUNT);
