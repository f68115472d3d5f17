import {
  completeMention,
  findMentionIds,
  findMentionQuery,
  splitByMentions,
  suggestMentions,
} from './mentions.js';

const members = {
  kim: { displayName: 'Kim' },
  kimLee: { displayName: 'Kim Lee' },
  zoe: { displayName: 'Zoë (QA)' },
};

describe('findMentionIds', () => {
  test.each([
    ['Thanks @Kim!', ['kim']],
    ['@Kim Lee, please check', ['kimLee']],
    ['@Zoë (QA) and @Kim', ['kim', 'zoe']],
    ['Ask @Kimberly', []],
    ['Write to sales@Kim', []],
  ])('%s', (body, expectedIds) => {
    expect(findMentionIds(body, members)).toEqual(expectedIds);
  });
});

describe('findMentionQuery', () => {
  test.each([
    ['Hi @', { start: 3, query: '' }],
    ['Hi @Kim L', { start: 3, query: 'Kim L' }],
    ['kim@exam', null],
    ['Meet @ noon', null],
  ])('%s', (text, expectedQuery) => {
    expect(findMentionQuery(text, text.length)).toEqual(expectedQuery);
  });
});

test('completeMention keeps the text after the cursor', () => {
  expect(completeMention('Hi @Ki look', { start: 3, query: 'Ki' }, 'Kim Lee')).toEqual({
    text: 'Hi @Kim Lee look',
    cursor: 12,
  });
});

test('splitByMentions keeps every character in order', () => {
  expect(splitByMentions('Hi @Kim, see @ 5', ['Kim'])).toEqual([
    { text: 'Hi ', isMention: false },
    { text: '@Kim', isMention: true },
    { text: ', see @ 5', isMention: false },
  ]);
});

describe('suggestMentions', () => {
  test.each([
    ['', ['Kim Lee', 'Zoë (QA)']],
    ['le', ['Kim Lee']],
    ['zoe', ['Zoë (QA)']],
    ['Kim Lee ', []],
  ])('for the query %j', (query, expectedNames) => {
    expect(suggestMentions(query, members, 'kim')).toEqual(expectedNames);
  });
});
