import { parseMarkdown } from './markdown.js';

const getSpans = (text) => parseMarkdown(text).flatMap((block) => block.spans);
const getVisibleText = (text) => getSpans(text).reduce((result, span) => result + span.text, '');

describe('parseMarkdown', () => {
  test('combines nested inline formats', () => {
    expect(getSpans('**due _now_**')).toEqual([
      { text: 'due ', isBold: true },
      { text: 'now', isBold: true, isItalic: true },
    ]);
  });

  test('gives list items a marker and a depth', () => {
    expect(parseMarkdown('3. Draft\n   - Figures\n4. Send')).toMatchObject([
      { marker: '3.', depth: 1 },
      { marker: '•', depth: 2 },
      { marker: '4.', depth: 1 },
    ]);
  });

  test('links a bare web address', () => {
    expect(getSpans('https://example.org')).toEqual([
      { text: 'https://example.org', href: 'https://example.org' },
    ]);
  });

  test('does not link a script address', () => {
    expect(getSpans('[a](javascript:run())')).toEqual([{ text: '[a](javascript:run())' }]);
  });

  test.each([
    ['HTML', 'R&D <b>now</b> &amp; 1 < 2'],
    ['a single line break', 'one\ntwo'],
    ['multiplication signs', 'A crate of 20*30*40 cm'],
    ['ranges', '5~7 days, or 10~14'],
    ['a UNC path', String.raw`Saved in \\server\share`],
    ['a link in angle brackets', 'Plan<https://example.org>'],
    ['a mail signature', 'Thanks\n--'],
    ['an image', '![chart](https://example.org/chart.png)'],
    ['a table', '|a|b|\n|-|-|\n|1|2|'],
    ['a link definition', '[owner]: Kim'],
    ['nesting deeper than the call stack', '>'.repeat(20_000)],
    ['thousands of unmatched markers', '_a*'.repeat(6000)],
  ])('keeps %s as typed', (_name, text) => {
    expect(getVisibleText(text)).toBe(text);
  });
});
