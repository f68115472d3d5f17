import escapeHtml from 'escape-html';

import { THEMES } from '../theme/themes';

// Rows are one line high, so this many fit a cell on both A4 and US Letter.
const MAX_ROW_COUNT = 16;

const { colors, quadrants } = THEMES.light;

const STYLE_SHEET = `
  @page { size: portrait; margin: 12mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { color: ${colors.text}; background: ${colors.card}; font: 9pt system-ui, sans-serif; }
  html { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  h1, h2, span, small { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  header { display: flex; align-items: baseline; gap: 4mm; height: 12mm; }
  h1 { flex: 1; font-size: 18pt; }
  h2 { font-size: 12pt; }
  small { color: ${colors.muted}; font-size: 7.5pt; }
  main { display: grid; grid-template: repeat(2, 116mm) / repeat(2, minmax(0, 1fr)); gap: 4mm; }
  section { overflow: hidden; border: 0.3mm solid ${colors.border}; border-radius: 4mm; }
  hgroup { height: 14mm; padding: 2.2mm 4mm; }
  ul { padding: 2mm 4mm; }
  li { display: flex; align-items: center; gap: 2mm; height: 6mm; }
  li i { flex: none; width: 3.2mm; height: 3.2mm; border: 0.3mm solid; border-radius: 50%; }
  li span { flex: 1 1 auto; color: ${colors.text}; }
  li small { flex: none; max-width: 40%; }`;

function renderItem({ title, details }) {
  return `<li><i></i><span>${escapeHtml(title)}</span><small>${escapeHtml(details)}</small></li>`;
}

function renderSection({ quadrant, name, description, items }, describeOverflow) {
  const { ink, tint } = quadrants[quadrant];
  const shownCount = items.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : items.length;
  const rows = items.slice(0, shownCount).map(renderItem);
  if (shownCount < items.length) {
    rows.push(`<li><small>${escapeHtml(describeOverflow(items.length - shownCount))}</small></li>`);
  }
  return `
    <section style="color: ${ink}">
      <hgroup style="background: ${tint}">
        <h2>${escapeHtml(name)}</h2><small>${escapeHtml(description)}</small>
      </hgroup>
      <ul>${rows.join('')}</ul>
    </section>`;
}

/** A one-page HTML document of a project's outline. */
export function renderMatrixPage({ title, date, sections }, describeOverflow) {
  return `<!doctype html>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE_SHEET}</style>
    <header><h1>${escapeHtml(title)}</h1><small>${escapeHtml(date)}</small></header>
    <main>${sections.map((section) => renderSection(section, describeOverflow)).join('')}</main>`;
}
