import { escapeMarkdown } from '../text/escapeMarkdown.js';
import { toSingleLine } from '../text/plainText.js';

const toLiteral = (text) => escapeMarkdown(toSingleLine(text));

function formatItem({ title, details }) {
  return `- [ ] ${toLiteral(details ? `${title} (${details})` : title)}`;
}

/** Each of `sections` is `{ name, description, items: [{ title, details }] }`. */
export function formatProjectMarkdown({ title, emptyText, sections }) {
  const blocks = sections.flatMap(({ name, description, items }) => [
    `## ${toLiteral(`${name} (${description})`)}`,
    items.map(formatItem).join('\n') || `_${emptyText}_`,
  ]);
  return `${[`# ${toLiteral(title)}`, ...blocks].join('\n\n')}\n`;
}
