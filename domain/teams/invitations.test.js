import { parseEmailList } from './invitations.js';

test.each([
  ['commas', 'ana@example.com,bo@example.com'],
  ['spaces and line breaks', ' ana@example.com \n bo@example.com\n'],
  ['duplicates in mixed case', 'Ana@Example.com; bo@example.com; ana@example.com'],
  ['display names', 'Ana Diaz <ana@example.com>, Bo Chen <bo@example.com>'],
  ['quoted names that have a comma', '"Diaz, Ana" <ana@example.com>; "Chen, Bo" <bo@example.com>'],
  ['a bare address before a named one', 'ana@example.com Bo Chen <bo@example.com>'],
])('parseEmailList reads a list with %s', (_format, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['ana@example.com', 'bo@example.com'],
    invalidEntries: [],
  });
});

test('parseEmailList reports an entry that is not an address', () => {
  expect(parseEmailList('ana@example.com, bo@example').invalidEntries).toEqual(['bo@example']);
});
