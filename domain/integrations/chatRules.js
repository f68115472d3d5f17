import { foldText } from '../search/foldText.js';
import { toSingleLine } from '../text/plainText.js';

const VERBS_WITH_ARGUMENT = ['add', 'done', 'link'];
// Other scripts, such as Chinese, have no spaces that mark the start of a word.
const ENDS_INSIDE_WORD = /[\d\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]$/u;

/** Splits `text` into `{ verb, argument }`. Anything unknown or incomplete is 'help'. */
export function parseCommand(text) {
  const [firstWord, ...otherWords] = toSingleLine(text).split(' ');
  const verb = firstWord.toLowerCase();
  const argument = otherWords.join(' ');
  const isValid = verb === 'list' || (VERBS_WITH_ARGUMENT.includes(verb) && argument !== '');
  return { verb: isValid ? verb : 'help', argument };
}

/** Whether a reply may show `project`'s tasks. A channel sees only its team's shared projects. */
export function isVisibleToBot(project, { bot, link, isReplyPublic }) {
  if (project.visibility === 'shared' && project.teamId === bot.teamId) return true;
  return link.includesAllProjects && !isReplyPublic;
}

function hasWordStartingWith(text, prefix) {
  const precedingTexts = text.split(prefix).slice(0, -1);
  return precedingTexts.some((precedingText) => !ENDS_INSIDE_WORD.test(precedingText));
}

/** The tasks titled exactly `query` if there are any, else those with all of its words. */
export function matchTasksByTitle(tasks, query) {
  const phrase = foldText(query);
  const words = phrase.split(' ');
  const matches = tasks.filter(({ title }) =>
    words.every((word) => hasWordStartingWith(foldText(title), word))
  );
  const exactMatches = matches.filter(({ title }) => foldText(title) === phrase);
  return exactMatches.length > 0 ? exactMatches : matches;
}
