import { compareTexts } from '../compareByName.js';
import { foldText } from '../search/foldText.js';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const MENTION_QUERY = /(?:^|[\s(])@([^\s@][^@\n]*)?$/;

const isWordCharacter = (character = '') => WORD_CHARACTER.test(character);

/** Returns the mention being typed before `cursor` as `{ start, query }`, or null. */
export function findMentionQuery(text, cursor) {
  const match = MENTION_QUERY.exec(text.slice(0, cursor));
  if (!match) return null;
  const query = match[1] ?? '';
  return { start: cursor - query.length - 1, query };
}

/** Replaces the typed query with the full name, and returns the new text and cursor. */
export function completeMention(text, { start, query }, displayName) {
  const head = `${text.slice(0, start)}@${displayName} `;
  const tail = text.slice(start + query.length + 1).replace(/^ /, '');
  return { text: head + tail, cursor: head.length };
}

/** Splits `body` into `{ text, isMention }` segments. The longest matching name wins. */
export function splitByMentions(body, displayNames) {
  const mentions = displayNames.map((name) => `@${name}`).sort((a, b) => b.length - a.length);
  const segments = [];
  let offset = 0;
  for (const { index } of body.matchAll(/@/g)) {
    if (index < offset || isWordCharacter(body[index - 1])) continue;
    const mention = mentions.find(
      (text) => body.startsWith(text, index) && !isWordCharacter(body[index + text.length])
    );
    if (!mention) continue;
    segments.push({ text: body.slice(offset, index), isMention: false });
    segments.push({ text: mention, isMention: true });
    offset = index + mention.length;
  }
  segments.push({ text: body.slice(offset), isMention: false });
  return segments.filter((segment) => segment.text);
}

/** Returns the ids of the project `members` whom `body` mentions by name. */
export function findMentionIds(body, members) {
  const displayNames = Object.values(members).map((member) => member.displayName);
  const mentions = splitByMentions(body, displayNames)
    .filter((segment) => segment.isMention)
    .map((segment) => segment.text);
  return Object.keys(members).filter((id) => mentions.includes(`@${members[id].displayName}`));
}

/** Returns the names of the `members` other than `userId` with a word that starts with `query`. */
export function suggestMentions(query, members, userId) {
  const displayNames = Object.keys(members)
    .filter((id) => id !== userId)
    .map((id) => members[id].displayName);
  return [...new Set(displayNames)]
    .filter((name) => ` ${foldText(name)}`.includes(` ${foldText(query)}`))
    .sort(compareTexts);
}
