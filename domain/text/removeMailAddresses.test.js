import { removeMailAddresses } from './removeMailAddresses.js';

test.each([
  ['Kim Lee', 'Kim Lee'],
  ['Kim @ Acme', 'Kim @ Acme'],
  ['kim.lee@example.org', 'kim.lee'],
  ['Kim Lee <kim@example.org>', 'Kim Lee'],
  ['Kim Lee (kim@example.org)', 'Kim Lee'],
  ['kim@example.org, lee@bücher.example', 'kim, lee'],
])('%j becomes %j', (people, expected) => {
  expect(removeMailAddresses(people)).toBe(expected);
});
