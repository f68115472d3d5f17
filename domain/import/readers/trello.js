import * as z from 'zod/mini';

import { toDay } from '../../days.js';
import { groupBy } from '../../groupBy.js';
import { readDate, readInstant } from '../itemDates.js';
import { addExtra, addWarning, createAssignee, createItem, setSchedule } from '../items.js';
import { findQuadrant } from '../vocabulary.js';

const text = z.pipe(
  z.nullish(z.string()),
  z.transform((value) => value ?? '')
);
const flag = z.nullish(z.boolean());
const position = z.catch(z.coerce.number(), 0);
const createListSchema = (shape) => z._default(z.array(z.object(shape)), []);

export const trelloBoardSchema = z.object({
  name: text,
  desc: text,
  lists: createListSchema({ id: text, name: text, closed: flag, pos: position }),
  labels: createListSchema({ id: text, name: text, color: text }),
  members: createListSchema({ id: text, fullName: text }),
  customFields: createListSchema({
    id: text,
    name: text,
    options: createListSchema({ id: text, value: z.object({ text }) }),
  }),
  cards: createListSchema({
    id: text,
    idList: text,
    name: text,
    desc: text,
    pos: position,
    closed: flag,
    start: text,
    due: text,
    dueComplete: flag,
    dateLastActivity: text,
    locationName: text,
    idLabels: z._default(z.array(z.string()), []),
    idMembers: z._default(z.array(z.string()), []),
    attachments: createListSchema({ name: text, url: text }),
    customFieldItems: createListSchema({
      idCustomField: text,
      idValue: text,
      value: z.nullish(z.record(z.string(), z.unknown())),
    }),
  }),
  checklists: createListSchema({
    idCard: text,
    name: text,
    pos: position,
    checkItems: createListSchema({ name: text, state: text, pos: position, due: text }),
  }),
  actions: createListSchema({
    type: text,
    date: text,
    data: z.nullish(z.object({ text, card: z.nullish(z.object({ id: text })) })),
    memberCreator: z.nullish(z.object({ fullName: text })),
  }),
});

const compareByPos = (a, b) => (a?.pos ?? 0) - (b?.pos ?? 0);
const indexById = (entries) => new Map(entries.map((entry) => [entry.id, entry]));

// Several action types carry a comment, such as commentCard and copyCommentCard.
const listComments = (board) => board.actions.filter((action) => action.data?.text);

function indexBoard(board) {
  return {
    lists: indexById(board.lists),
    labels: indexById(board.labels),
    members: indexById(board.members),
    customFields: indexById(board.customFields),
    checklistsByCard: groupBy(board.checklists.sort(compareByPos), ({ idCard }) => idCard),
    // Trello lists the newest action first.
    commentsByCard: groupBy(listComments(board).reverse(), ({ data }) => data.card?.id),
  };
}

function addChecklists(item, checklists = []) {
  for (const { name, checkItems } of checklists) {
    if (name !== 'Checklist') addExtra(item, 'Checklist', name);
    for (const entry of checkItems.sort(compareByPos)) {
      item.checklist.push({ text: entry.name, done: entry.state === 'complete' });
      addExtra(item, `${entry.name}, due`, entry.due);
    }
  }
}

function addCustomFields(item, card, customFields) {
  for (const { idCustomField, idValue, value } of card.customFieldItems) {
    const field = customFields.get(idCustomField);
    const content = value ?? field?.options.find(({ id }) => id === idValue)?.value ?? {};
    addExtra(item, field?.name ?? 'Custom field', Object.values(content).join(', '));
  }
}

function readDates(item, card, context) {
  const start = readInstant(item, 'Start', card.start, context);
  const due = readDate(item, 'Due', card.due, context);
  setSchedule(item, { start: start && { day: toDay(start, context.timeZone) }, due });
  if (item.status === 'done') {
    item.completedAt = readInstant(item, 'Last activity', card.dateLastActivity, context);
  }
}

function readCard(card, index, context) {
  const list = index.lists.get(card.idList);
  const labels = card.idLabels.flatMap((id) => index.labels.get(id) ?? []);
  const memberNames = card.idMembers.flatMap((id) => index.members.get(id)?.fullName ?? []);
  const priority = labels.map(({ name }) => name).find(findQuadrant);
  const isArchived = card.closed || list?.closed;
  const item = createItem({
    title: card.name,
    notes: card.desc,
    status: card.dueComplete || isArchived ? 'done' : 'open',
    tags: labels.map(({ name, color }) => name || color),
    assignee: createAssignee(memberNames[0]),
    ...(priority && { priority, quadrant: findQuadrant(priority) }),
  });
  readDates(item, card, context);
  item.comments = (index.commentsByCard.get(card.id) ?? []).map((action) => ({
    body: action.data.text,
    authorName: action.memberCreator?.fullName ?? '',
    createdAt: readInstant(item, 'Comment date', action.date, context),
  }));

  addExtra(item, 'List', list?.name);
  if (isArchived) addExtra(item, 'Archived', 'yes');
  if (isArchived && !card.dueComplete) addWarning(item, 'archived');
  addExtra(item, 'Other members', memberNames.slice(1).join(', '));
  addExtra(item, 'Location', card.locationName);
  addChecklists(item, index.checklistsByCard.get(card.id));
  addCustomFields(item, card, index.customFields);
  card.attachments.forEach(({ name, url }) => addExtra(item, name || 'Attachment', url));
  return item;
}

function listOmittedCommentWarnings(board) {
  const cards = indexById(board.cards);
  return listComments(board)
    .filter(({ data }) => !cards.has(data.card?.id))
    .map(({ data }) => ({ reason: 'comment_omitted', value: data.text }));
}

/** `board` is the output of `trelloBoardSchema`. */
export function readTrello(board, context) {
  const index = indexBoard(board);
  const getList = (card) => index.lists.get(card.idList);
  const items = board.cards
    .sort((a, b) => compareByPos(getList(a), getList(b)) || compareByPos(a, b))
    .map((card) => ({ ...readCard(card, index, context), projectKey: board.name }));
  // A project has no description, so the board's goes on its first task.
  if (board.desc && items.length > 0) {
    addExtra(items[0], 'Board description', board.desc);
    addWarning(items[0], 'board_description');
  }
  return { format: 'trello', items, warnings: listOmittedCommentWarnings(board) };
}
