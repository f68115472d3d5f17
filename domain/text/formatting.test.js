import { toggleFormat } from './formatting.js';

describe('toggleFormat', () => {
  test('wraps the selection and keeps it selected', () => {
    expect(toggleFormat('due Friday', { start: 4, end: 10 }, 'bold')).toEqual({
      text: 'due **Friday**',
      selection: { start: 6, end: 12 },
    });
  });

  test('unwraps a selection that already has the marker', () => {
    expect(toggleFormat('due **Friday**', { start: 6, end: 12 }, 'bold').text).toBe('due Friday');
  });

  test('leaves selected whitespace outside the markers', () => {
    expect(toggleFormat('due Friday now', { start: 3, end: 11 }, 'italic').text).toBe(
      'due _Friday_ now'
    );
  });

  test('puts the cursor between the markers when nothing is selected', () => {
    expect(toggleFormat('', { start: 0, end: 0 }, 'bold').selection).toEqual({ start: 2, end: 2 });
  });

  test('adds a bullet to each line that the selection touches', () => {
    expect(toggleFormat('a\nbb\ncc\nd', { start: 3, end: 6 }, 'list').text).toBe(
      'a\n- bb\n- cc\nd'
    );
  });

  test('removes bullets when every selected line has one', () => {
    expect(toggleFormat('- a\n- b', { start: 0, end: 7 }, 'list').text).toBe('a\nb');
  });
});
