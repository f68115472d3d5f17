import { listReadOnlyMemberIds } from '../plans.js';
import { foldText } from '../search/foldText.js';
import { listMembersByRole } from '../teams/membership.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

/** What a spreadsheet's column can become. Only 'extra', a line in the notes, takes several. */
export const COLUMN_FIELDS = [
  'title',
  'notes',
  'priority',
  'status',
  'due',
  'start',
  'assignee',
  'assigneeEmail',
  'tags',
  'project',
  'checklist',
  'comments',
  'repeat',
  'completedAt',
  'createdAt',
  'key',
  'parent',
  'blockedBy',
  'blocking',
  'extra',
];

/** Gives `field` to the column `name`, and sends the column that had it to the notes. */
export function assignColumnField(columns, name, field) {
  return columns.map((column) => {
    if (column.name === name) return { name, field };
    return { name: column.name, field: column.field === field ? 'extra' : column.field };
  });
}

/** The id of the only one of `members` with the address of `person`, or else their name; or null. */
export function findMemberId(person, members) {
  const name = foldText(person.name);
  const email = foldText(person.email) || name;
  const matches = [
    members.filter((member) => foldText(member.email) === email),
    members.filter((member) => foldText(member.displayName) === name),
  ];
  return matches.find((candidates) => candidates.length === 1)?.[0].id ?? null;
}

/** The members of `team` who are within its plan's member limit, and so can be given tasks. */
export function listAvailableMembers(team, now) {
  const excludedIds = listReadOnlyMemberIds(team, now);
  return listMembersByRole(team).filter(({ id }) => !excludedIds.includes(id));
}
