import { appendLink, findDocumentLinks, normalizeLinkUrl, removeLink } from './documentLinks.js';

const DOCUMENT_URL = 'https://docs.google.com/document/d/1aB_c/edit';

describe('findDocumentLinks', () => {
  test.each([
    [DOCUMENT_URL, 'Google Docs', 'Google Docs'],
    [
      'https://acme.sharepoint.com/:x:/r/sites/ops/Budget%202027.xlsx?web=1',
      'Excel',
      'Budget 2027.xlsx',
    ],
    [`https://www.notion.so/acme/Launch-plan-${'ab12'.repeat(8)}`, 'Notion', 'Launch plan'],
    ['https://www.dropbox.com/scl/fi/k9/brief.pdf?dl=0', 'Dropbox', 'brief.pdf'],
  ])('names %s from its address', (url, serviceName, name) => {
    expect(findDocumentLinks(`See ${url}.`)).toMatchObject([{ url, serviceName, name }]);
  });

  test.each([
    'https://example.org/page',
    'https://docs.google.com.example.org/document/d/1',
    'https://docs.google.com@example.org/document/d/1',
    'Read [the news](https://example.org) first',
  ])('makes no card of %s', (notes) => {
    expect(findDocumentLinks(notes)).toEqual([]);
  });

  test('makes one card of a repeated link', () => {
    expect(findDocumentLinks(`${DOCUMENT_URL}\n${DOCUMENT_URL}`)).toHaveLength(1);
  });

  test('returns the name that appendLink stored, for any site', () => {
    const link = {
      url: normalizeLinkUrl('wiki.example.org/Plan_(draft)'),
      name: 'Plan [v2] *final*',
    };
    expect(findDocumentLinks(appendLink('Notes', link))).toMatchObject([link]);
  });
});

describe('removeLink', () => {
  test('undoes appendLink', () => {
    expect(removeLink(appendLink('Notes', { url: DOCUMENT_URL }), DOCUMENT_URL)).toBe('Notes');
  });

  test('keeps the words of a link inside a sentence', () => {
    expect(removeLink(`Read [the brief](${DOCUMENT_URL}) now`, DOCUMENT_URL)).toBe(
      'Read the brief now'
    );
  });
});

test.each(['', 'two words', 'javascript:alert(1)', 'file:///etc/hosts'])(
  'normalizeLinkUrl rejects %j',
  (input) => {
    expect(normalizeLinkUrl(input)).toBeNull();
  }
);
