import { fitTaskText } from './fitTaskText.js';

describe('fitTaskText', () => {
  test('leaves text within the limits unchanged', () => {
    const text = { title: 'a'.repeat(200), notes: 'b'.repeat(20000) };
    expect(fitTaskText(text)).toEqual({ ...text, comments: [] });
  });

  test('puts a multi-line title on one line', () => {
    expect(fitTaskText({ title: ' Book\r\n\tthe room ' }).title).toBe('Book the room');
  });

  test('truncates a 600-character title to 200 and repeats it in full in the notes', () => {
    const title = 'x'.repeat(600);
    expect(fitTaskText({ title, notes: 'Body' })).toEqual({
      title: `${'x'.repeat(199)}…`,
      notes: `${title}\n\nBody`,
      comments: [],
    });
  });

  test('continues long notes in comments without losing a character', () => {
    const notes = Array.from({ length: 4000 }, (_, index) => `word${index}`).join(' ');
    const fitted = fitTaskText({ title: 'Minutes', notes });
    expect(fitted.notes.length).toBeLessThanOrEqual(20000);
    expect(Math.max(...fitted.comments.map((body) => body.length))).toBeLessThanOrEqual(4000);
    expect([fitted.notes, ...fitted.comments].join('')).toBe(notes);
  });

  test('splits between words', () => {
    const fitted = fitTaskText({ title: 'Minutes', notes: `${'a'.repeat(19995)} unbroken` });
    expect(fitted.comments).toEqual(['unbroken']);
  });

  test('keeps a surrogate pair together', () => {
    const fitted = fitTaskText({ title: 'Minutes', notes: `${'a'.repeat(19999)}🎉` });
    expect(fitted.comments).toEqual(['🎉']);
  });
});
