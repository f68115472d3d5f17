import { draftTaskFromText } from './sharedText.js';

test.each([
  ['Call Kim tomorrow', { title: 'Call Kim tomorrow', notes: '' }],
  [
    'Read this https://example.org/a\nby Friday',
    { title: 'Read this', notes: 'https://example.org/a\nby Friday' },
  ],
  ['https://example.org/brief.pdf', { title: 'brief.pdf', notes: 'https://example.org/brief.pdf' }],
  ['', { title: '', notes: '' }],
])('draftTaskFromText splits %j', (text, expected) => {
  expect(draftTaskFromText(text)).toEqual(expected);
});
