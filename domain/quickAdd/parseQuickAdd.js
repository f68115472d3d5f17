import { canBeAssigned } from '../access.js';
import { toDay } from '../days.js';
import { findDatePhrases } from './datePhrases.js';
import { findQuadrantPhrases, findTagPhrases } from './markers.js';
import { findNamePhrases } from './names.js';
import { findRepeatPhrase } from './repeatPhrase.js';
import { resolveSchedule } from './schedule.js';
import { createTokenizer, removeTokens } from './tokenizer.js';

const NO_FIELDS = {
  dueDay: null,
  deadline: null,
  repeat: null,
  projectId: null,
  ownerId: null,
  quadrant: null,
  tags: [],
  tokens: [],
};

/** Returns the `members` option of `parseQuickAdd` for `project`. */
export function listAssignableMembers(project, now) {
  return Object.entries(project.members)
    .filter(([id]) => canBeAssigned(project, id, now))
    .map(([id, { displayName }]) => ({ id, displayName }));
}

const listOwnerCandidates = (members, userId) => [
  ...members.map(({ id, displayName }) => ({ id, name: displayName })),
  ...(userId ? [{ id: userId, name: 'me' }] : []),
];

function findRepeatPhrases(text) {
  const phrase = findRepeatPhrase(text);
  return phrase ? [{ start: phrase.start, end: phrase.end, value: phrase }] : [];
}

/** Keeps the last day, and a time given apart from it, as in "tomorrow call Kim at 3pm". */
function selectDatePhrases(phrases) {
  const hasDay = ({ value }) => Boolean(value.day || value.instant);
  const dayPhrases = phrases.filter(hasDay).slice(-1);
  if (dayPhrases.some(({ value }) => value.time || value.instant)) return dayPhrases;
  return [...dayPhrases, ...phrases.filter((phrase) => !hasDay(phrase)).slice(-1)];
}

/**
 * Reads task fields from a line such as "Send the contract friday 3pm @kim #legal +launch !1".
 * A field that is absent or ambiguous is null, and its words stay in `title`.
 *
 * @param {number} options.now Epoch milliseconds.
 * @param {{id: string, displayName: string}[]} options.members Candidates for "@name", unless
 *   "+project" names one of `projects` that has its own `members`.
 * @param {string} [options.userId] The user whom "@me" names.
 * @param {string} [options.defaultDay] The day for a time or a repeat that names no day.
 * @param {string[]} [options.ignoredKeys] The `key` of each token that must stay in `title`.
 */
export function parseQuickAdd(text, options) {
  const { now, timeZone, members = [], projects = [], userId, ignoredKeys = [] } = options;
  const clock = { now, timeZone, today: toDay(now, timeZone), defaultDay: options.defaultDay };
  const { extractTokens, getTokens } = createTokenizer(text, ignoredKeys);

  const [projectId = null] = extractTokens('project', (rest) =>
    findNamePhrases(rest, '+', projects)
  );
  const project = projects.find(({ id }) => id === projectId);
  const owners = listOwnerCandidates(
    project?.members ? listAssignableMembers(project, now) : members,
    userId
  );
  const [ownerId = null] = extractTokens('owner', (rest) => findNamePhrases(rest, '@', owners));
  const [quadrant = null] = extractTokens('quadrant', findQuadrantPhrases);
  const tags = extractTokens('tag', findTagPhrases, (phrases) => phrases);
  const [repeatPhrase] = extractTokens('repeat', findRepeatPhrases);
  const dateParts = extractTokens(
    'date',
    (rest) => findDatePhrases(rest, clock),
    selectDatePhrases
  );

  const tokens = getTokens();
  const title = removeTokens(text, tokens);
  if (!title) return { ...NO_FIELDS, title: text.trim() };

  const schedule = resolveSchedule(Object.assign({}, ...dateParts), repeatPhrase, clock);
  return { title, ...schedule, projectId, ownerId, quadrant, tags: [...new Set(tags)], tokens };
}

/** Converts a result of `parseQuickAdd` to the payload of a new task, without `projectId`. */
export function toTaskFields({ title, dueDay, deadline, repeat, ownerId, quadrant, tags }) {
  const tagUpdates = tags.length > 0 ? Object.fromEntries(tags.map((tag) => [tag, true])) : null;
  const fields = { title, dueDay, deadline, repeat, ownerId, quadrant, tags: tagUpdates };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}
