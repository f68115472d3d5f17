import { sanitizeFileName } from './fileNames.js';

test.each([
  ['Łódź.csv', 'Łódź.csv'],
  ['Q1/Q2: 50% done?.csv', 'Q1-Q2-50-done-.csv'],
  ['../../plan.json', 'plan.json'],
])('sanitizes %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
