import { isSafeToDisplay, normalizeFileDetails } from './attachments.js';

describe('normalizeFileDetails', () => {
  test('keeps the extension of a truncated name', () => {
    const { fileName } = normalizeFileDetails({ fileName: `${'a'.repeat(300)}.pdf` });
    expect(fileName).toMatch(/^.{196}\.pdf$/);
  });

  test.each([undefined, '', 'text/html\r\nSet-Cookie: a'])('replaces the type %j', (mimeType) => {
    const details = normalizeFileDetails({ fileName: 'a', mimeType });
    expect(details.mimeType).toBe('application/octet-stream');
  });
});

test.each(['text/html', 'image/svg+xml'])('%s is downloaded, not displayed', (mimeType) => {
  expect(isSafeToDisplay(mimeType)).toBe(false);
});
