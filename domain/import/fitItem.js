import { taskFieldsSchema } from '../changes/changeSchema.js';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_TAG_COUNT, MAX_TITLE_LENGTH } from '../limits.js';
import { fitTaskText } from '../tasks/fitTaskText.js';
import { toSingleLine, truncateText } from '../text/plainText.js';
import { addExtra, addWarning, keepUnreadValue } from './items.js';

const isValidTag = (tag) => taskFieldsSchema.shape.tags.safeParse({ [tag]: true }).success;

function fitTags(item) {
  const tags = [...new Set(item.tags.map(toSingleLine).filter(Boolean))];
  const keptTags = tags.filter(isValidTag).slice(0, MAX_TAG_COUNT);
  const otherTags = tags.filter((tag) => !keptTags.includes(tag));
  if (otherTags.length > 0) keepUnreadValue(item, 'tags_in_notes', 'Tags', otherTags.join(', '));
  return keptTags;
}

function fitChecklist(item) {
  const entries = item.checklist
    .map(({ text, done }) => ({ text: toSingleLine(text), done }))
    .filter(({ text }) => text);
  const overflow = entries.filter(
    ({ text }, index) => index >= MAX_CHECKLIST_ITEM_COUNT || text.length > MAX_TITLE_LENGTH
  );
  overflow.forEach(({ text, done }) => addExtra(item, done ? 'Done' : 'To do', text));
  if (overflow.length > 0) addWarning(item, 'checklist_in_notes');

  return Object.fromEntries(
    entries
      .slice(0, MAX_CHECKLIST_ITEM_COUNT)
      .map(({ text, done }, position) => [
        `item${position}`,
        { text: truncateText(text, MAX_TITLE_LENGTH), done, position },
      ])
  );
}

function fitText(item) {
  const title = toSingleLine(item.title);
  const extraLines = item.extras.map((extra) => `- ${extra}`).join('\n');
  const notes = [item.notes, extraLines].filter(Boolean).join('\n\n');
  const text = fitTaskText({ title: title || 'Untitled task', notes });
  if (!title) addWarning(item, 'missing_title');
  if (title.length > MAX_TITLE_LENGTH) addWarning(item, 'long_title');
  if (text.comments.length > 0) addWarning(item, 'long_notes');
  return text;
}

/** The task fields and `comments` of `item`. What exceeds a limit moves to the notes, with a warning. */
export function fitItem(item) {
  const tags = fitTags(item);
  const checklist = fitChecklist(item);
  const { title, notes, comments: notesOverflow } = fitText(item);
  return {
    title,
    notes,
    quadrant: item.quadrant,
    status: item.status,
    startDate: item.startDate,
    dueDay: item.dueDay,
    deadline: item.deadline,
    repeat: item.repeat,
    createdAt: item.createdAt,
    completedAt: item.completedAt,
    tags,
    checklist,
    comments: [
      ...notesOverflow.map((body) => ({ body, authorName: '', createdAt: null })),
      ...item.comments,
    ],
  };
}
