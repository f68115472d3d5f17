import { createItem } from '../items.js';

const LIST_LINE_PATTERN =
  /^(?:[-*+•◦▪–](?:\s+|$)|\d{1,3}[.)]\s+)?(?:(\[[xX]\]|[☑✓✔✅]\uFE0F?)|\[ ?\]|☐)?(.*)$/s;

/** Returns `{ text, done }` for a line, without its bullet, number or checkbox. */
export function parseListLine(line) {
  const [, checkMark, text] = LIST_LINE_PATTERN.exec(line.trim());
  return { text: text.trim(), done: Boolean(checkMark) };
}

/**
 * Reads pasted `text`: a line is a task, and an indented line is a checklist item of the task
 * above. Of cells copied from a spreadsheet, the first is the title and the others are the notes.
 */
export function readLines(text) {
  const items = [];
  let taskIndent = Infinity;
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const entry = parseListLine(line);
    if (!entry.text) return;
    const indent = line.search(/\S/);
    if (indent > taskIndent) {
      items.at(-1).checklist.push(entry);
      return;
    }
    taskIndent = indent;
    const [title, ...cells] = entry.text.split(/\t+/);
    const status = entry.done ? 'done' : 'open';
    items.push(createItem({ line: index + 1, title, notes: cells.join('\n'), status }));
  });
  return { format: 'lines', items };
}
