import { splitSearchTerms } from './foldText.js';
import { findPassage, splitByMatches } from './passages.js';
import {
  createTaskSearch,
  groupCommentsByTask,
  listUnfoldedTasks,
  prefoldTexts,
} from './searchTasks.js';

function createTask(title, fields) {
  return { id: title, title, notes: '', checklist: {}, tags: [], ...fields };
}

function findTitles(text, tasks, comments = []) {
  const searchTasks = createTaskSearch(tasks, groupCommentsByTask(comments));
  return searchTasks(splitSearchTerms(text)).map((task) => task.title);
}

function listHighlights(text, search) {
  const segments = splitByMatches(text, splitSearchTerms(search));
  return segments.filter((segment) => segment.isMatch).map((segment) => segment.text);
}

describe.each([
  ['купить', 'Купить чай', 'Купить'],
  ['reunion', 'Réunion', 'Réunion'],
  ['café', 'Cafe\u0301 order', 'Cafe\u0301'],
  ['报告', '提交季度报告', '报告'],
  ['lodz', 'Trip to Łódź', 'Łódź'],
  ['strasse', 'Große Straße', 'Straße'],
  ['istanbul', 'İSTANBUL office', 'İSTANBUL'],
  ['οδος', 'Νέα ΟΔΌΣ', 'ΟΔΌΣ'],
  ['보고서', '분기 보고서 제출', '보고서'],
  ["kim's", '🎉 Kim’s party', 'Kim’s'],
])('the search "%s"', (search, text, expectedHighlight) => {
  test(`finds the title "${text}"`, () => {
    expect(findTitles(search, [createTask(text), createTask('Other')])).toEqual([text]);
  });

  test('finds the same text in notes, where no typo is tolerated', () => {
    expect(findTitles(search, [createTask('Task', { notes: text })])).toEqual(['Task']);
  });

  test(`highlights "${expectedHighlight}"`, () => {
    expect(listHighlights(text, search)).toEqual([expectedHighlight]);
  });
});

test('words match in any order', () => {
  expect(findTitles('release press', [createTask('Press release')])).toEqual(['Press release']);
});

test.each(['"press release"', '“press release”', 'release, press', 'press release?', 'release.'])(
  'the punctuation in %s is ignored',
  (search) => {
    expect(findTitles(search, [createTask('Press release')])).toEqual(['Press release']);
  }
);

test.each(['c++', '.net', '???'])('the symbols in "%s" must match', (search) => {
  const tasks = [createTask(`Ask ${search}`), createTask('Check the network')];
  expect(findTitles(search, tasks)).toEqual([`Ask ${search}`]);
});

test('every word must match', () => {
  expect(findTitles('press kit', [createTask('Press release')])).toEqual([]);
});

test('words can be spread over the title, notes, checklist, tags and comments', () => {
  const task = createTask('Launch', {
    notes: 'embargo',
    checklist: { a: { text: 'Photo' } },
    tags: ['legal'],
  });
  const comments = [{ taskId: task.id, body: 'Draft attached' }];
  expect(findTitles('draft photo #legal embargo launch', [task], comments)).toEqual(['Launch']);
});

test('a comment matches only its own task', () => {
  const comments = [{ taskId: 'First', body: 'Embargo' }];
  expect(findTitles('embargo', [createTask('First'), createTask('Second')], comments)).toEqual([
    'First',
  ]);
});

test.each([
  ['invocie', 'Send invoice'],
  ['invice', 'Send invoice'],
  ['invoicce', 'Send invoice'],
  ['onvoice', 'Send invoice'],
  ['sned invoice', 'Send invoice'],
  ['купитб', 'Купить чай'],
])('the typo in "%s" still finds "%s"', (search, title) => {
  expect(findTitles(search, [createTask(title), createTask('Other')])).toEqual([title]);
});

test('two typos in a word match nothing', () => {
  expect(findTitles('onvocie', [createTask('Send invoice')])).toEqual([]);
});

test('a number never matches with a typo', () => {
  expect(findTitles('20271', [createTask('Order 20272')])).toEqual([]);
});

test('an exact title excludes close matches', () => {
  expect(findTitles('lunch', [createTask('Launch'), createTask('Lunch')])).toEqual(['Lunch']);
});

test('close titles follow exact matches in notes', () => {
  const tasks = [createTask('Launch'), createTask('Call', { notes: 'Ask Blanche' })];
  expect(findTitles('lanch', tasks)).toEqual(['Call', 'Launch']);
});

test.each(['c++', '(draft', '[a-z]*', 'back\\slash', '"quoted'])('"%s" is literal text', (text) => {
  expect(findTitles(text, [createTask('Other'), createTask('Task', { notes: text })])).toEqual([
    'Task',
  ]);
});

describe('findPassage', () => {
  test('is null when the title has every term', () => {
    expect(findPassage(createTask('Budget', { notes: 'budget' }), [], ['budget'])).toBeNull();
  });

  test('starts at a word shortly before a match in long notes', () => {
    const task = createTask('Task', { notes: `${'Größe '.repeat(500)}the\nembargo lifts` });
    expect(findPassage(task, [], ['embargo'])).toEqual({
      source: 'notes',
      text: '…Größe Größe Größe the embargo lifts',
    });
  });

  test.each([95, 198, 19_000])('finds a match after %i characters without spaces', (offset) => {
    const task = createTask('Task', { notes: `${'预'.repeat(offset)}提交季度报告` });
    expect(findPassage(task, [], ['提交季度报告']).text).toBe(`…${'预'.repeat(24)}提交季度报告`);
  });

  test('quotes notes without their markup', () => {
    const task = createTask('Task', { notes: 'Ask for **500 flyers**' });
    expect(findPassage(task, [], ['flyers']).text).toBe('Ask for 500 flyers');
  });

  test('quotes the URL of a link when only that matches', () => {
    const task = createTask('Task', { notes: '[A](https://example.com)' });
    expect(findPassage(task, [], ['example']).text).toBe(task.notes);
  });

  test('quotes a matching comment', () => {
    const comments = [{ body: 'Thanks' }, { body: 'See the embargo' }];
    expect(findPassage(createTask('Task'), comments, ['embargo'])).toEqual({
      source: 'comment',
      text: 'See the embargo',
    });
  });
});

describe('after prefolding', () => {
  const tasks = [createTask('Budget'), createTask('Contract')];
  beforeAll(() => prefoldTexts(tasks, new Map()));

  test('only an edited task is unfolded', () => {
    const editedTask = { ...tasks[1], notes: 'Signed' };
    expect(listUnfoldedTasks([tasks[0], editedTask], new Map())).toEqual([editedTask]);
  });

  test('a task with a new comment is unfolded', () => {
    const commentsByTask = groupCommentsByTask([{ taskId: 'Budget', body: 'Approved' }]);
    expect(listUnfoldedTasks(tasks, commentsByTask)).toEqual([tasks[0]]);
  });
});
