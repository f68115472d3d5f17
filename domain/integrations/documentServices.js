// Patterns match "hostname/path". The first match wins.
const DOCUMENT_SERVICES = [
  ['Google Docs', 'document', /^docs\.google\.com\/(a\/[^/]+\/)?document\//],
  ['Google Sheets', 'spreadsheet', /^docs\.google\.com\/(a\/[^/]+\/)?spreadsheets\//],
  ['Google Slides', 'slides', /^docs\.google\.com\/(a\/[^/]+\/)?presentation\//],
  ['Google Forms', 'document', /^(docs\.google\.com\/forms|forms\.gle)\//],
  ['Google Drive', 'storage', /^(docs|drive)\.google\.com\//],
  ['Word', 'document', /^([\w-]+\.sharepoint\.com\/:w:|1drv\.ms\/w)\//],
  ['Excel', 'spreadsheet', /^([\w-]+\.sharepoint\.com\/:x:|1drv\.ms\/x)\//],
  ['PowerPoint', 'slides', /^([\w-]+\.sharepoint\.com\/:p:|1drv\.ms\/p)\//],
  [
    'Microsoft 365',
    'storage',
    /^([\w-]+\.(sharepoint\.com|cloud\.microsoft)|1drv\.ms|onedrive\.live\.com)\//,
  ],
  ['Notion', 'document', /^([\w-]+\.)?notion\.(so|site|com)\/./],
  ['Dropbox', 'storage', /^([\w-]+\.)?dropbox\.com\/./],
  ['Box', 'storage', /^([\w-]+\.)*box\.com\/(s|file|folder|notes)\//],
  ['iCloud', 'storage', /^(www\.)?icloud\.com\/(pages|numbers|keynote|notes|iclouddrive)\//],
  ['Confluence', 'document', /^[\w-]+\.atlassian\.net\/wiki\//],
  ['Airtable', 'spreadsheet', /^airtable\.com\/(app|shr)/],
  ['Figma', 'design', /^(www\.)?figma\.com\/(file|design|board|proto|slides)\//],
  ['Miro', 'design', /^miro\.com\/app\/board\//],
].map(([name, type, pattern]) => ({ name, type, pattern }));

/** Returns `{ name, type }` of the document tool that hosts `url`, or undefined. */
export function findDocumentService(url) {
  const location = url.replace(/^https?:\/\//i, '').toLowerCase();
  return DOCUMENT_SERVICES.find(({ pattern }) => pattern.test(location));
}
