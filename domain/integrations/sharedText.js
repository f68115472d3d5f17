import { guessLinkName } from './documentLinks.js';

const URL_PATTERN = /https?:\/\/\S+/gi;

/**
 * Turns text from a link or another app into a draft `{ title, notes }`: the first line of words is
 * the title, and links and further lines are the notes. The title is '' when nothing suggests one.
 */
export function draftTaskFromText(text) {
  const [firstLine, ...otherLines] = text.trim().split(/\r?\n/);
  const urls = firstLine.match(URL_PATTERN) ?? [];
  const words = firstLine.replace(URL_PATTERN, '').replace(/ +/g, ' ').trim();
  return {
    title: words || guessLinkName(urls[0] ?? ''),
    notes: [...urls, ...otherLines].join('\n').trim(),
  };
}
