import { removeMarkup } from './removeMarkup.js';

test.each([
  ['Ask for **500 flyers**.', 'Ask for 500 flyers.'],
  ['_Not_ ~~glossy~~ but **_matte_**', 'Not glossy but matte'],
  ['See the [brief](https://example.com/brief).', 'See the brief.'],
  ['[Q3\\_plan \\#2](https://example.com/plan)', 'Q3_plan #2'],
  ['- matte\n- A5', '• matte\n• A5'],
])('removes the markup of %j', (text, expectedText) => {
  expect(removeMarkup(text)).toBe(expectedText);
});

test.each(['20*30*40', 'draft_final_v2.pdf', '5~7 days', '2 ** 8', '[x] (later)', '-5 degrees'])(
  'keeps the plain text %j',
  (text) => {
    expect(removeMarkup(text)).toBe(text);
  }
);
