import { isVisibleToBot, matchTasksByTitle, parseCommand } from './chatRules.js';

test.each([
  ['ADD\u00a0 Call Kim\n', { verb: 'add', argument: 'Call Kim' }],
  ['list', { verb: 'list' }],
  ['done', { verb: 'help' }],
  ['', { verb: 'help' }],
])('parseCommand reads %j', (text, expected) => {
  expect(parseCommand(text)).toMatchObject(expected);
});

test.each([
  ['shared', 'team', false, true, true],
  ['shared', 'other', true, true, false],
  ['private', 'team', true, true, false],
  ['private', 'team', false, false, false],
  ['private', 'other', true, false, true],
])(
  'isVisibleToBot: a %s project of %s, includesAllProjects %s, isReplyPublic %s: %s',
  (visibility, teamId, includesAllProjects, isReplyPublic, expected) => {
    const context = { bot: { teamId: 'team' }, link: { includesAllProjects }, isReplyPublic };
    expect(isVisibleToBot({ visibility, teamId }, context)).toBe(expected);
  }
);

describe('matchTasksByTitle', () => {
  const tasks = [{ title: 'Book room' }, { title: 'Book room for the demo' }];

  test('prefers an exact title', () => {
    expect(matchTasksByTitle(tasks, 'book room')).toEqual([tasks[0]]);
  });

  test('does not match inside a word', () => {
    expect(matchTasksByTitle([{ title: 'Call the parents' }], 'rent')).toEqual([]);
  });

  test('matches inside a title that has no spaces', () => {
    expect(matchTasksByTitle([{ title: '提交季度报告' }], '报告')).toHaveLength(1);
  });

  test('matches words in any order', () => {
    expect(matchTasksByTitle(tasks, 'demo book')).toEqual([tasks[1]]);
  });
});
