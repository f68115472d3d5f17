import { groupBy } from '../groupBy.js';
import { MAX_NAME_LENGTH } from '../limits.js';
import { toSingleLine, truncateText } from '../text/plainText.js';
import { resolveBlockers } from './blockers.js';
import { fitItem } from './fitItem.js';
import { addPersonExtra } from './items.js';
import {
  assertRowCount,
  assertWithinLimit,
  createFileRefusal,
  MAX_COMMENT_COUNT,
  MAX_PROJECT_COUNT,
  MAX_TOTAL_TEXT_LENGTH,
} from './limits.js';
import { foldSubtasks } from './subtasks.js';

export const shortenText = (text) => truncateText(toSingleLine(text), MAX_NAME_LENGTH);

/** Todoist's backups end each file's name with the project's id in brackets. */
function getDefaultProjectName(fileName) {
  return shortenText(fileName.replace(/( \[\w+\])?\.\w+$/, '')) || 'Imported tasks';
}

/** A small file can exhaust memory, because every item can repeat one long heading or parent. */
function assertTotalTextLength(items) {
  const texts = items.flatMap(({ title, notes, extras, comments }) => [
    title,
    notes,
    ...extras,
    ...comments.map(({ body }) => body),
  ]);
  const totalLength = texts.reduce((sum, text) => sum + text.length, 0);
  assertWithinLimit(totalLength, MAX_TOTAL_TEXT_LENGTH, 'too_much_text');
}

function planTasks(items, { priorities = [], people = [], canLink = false }) {
  const quadrants = new Map(priorities.map(({ name, quadrant }) => [name, quadrant]));
  const memberIds = new Map(people.map(({ name, memberId }) => [name, memberId]));
  const blockerLists = resolveBlockers(items, { canLink });

  return items.map((item, index) => {
    const ownerId = memberIds.get(item.assignee?.name) ?? null;
    if (!ownerId) addPersonExtra(item, 'Assigned to', item.assignee?.name);
    return {
      ...fitItem(item),
      quadrant: quadrants.get(item.priority) ?? item.quadrant,
      ownerId,
      priority: item.priority,
      assignee: item.assignee,
      blockerIndexes: blockerLists[index],
    };
  });
}

function listWarnings({ items, warnings: fileWarnings = [] }) {
  const itemWarnings = items.flatMap(({ line, title, warnings }) =>
    warnings.map((warning) => ({ ...warning, line, title }))
  );
  return [...fileWarnings, ...itemWarnings].map(
    ({ line = null, title = '', reason, value = '' }) => ({
      line,
      title: shortenText(title),
      reason,
      value: shortenText(value),
    })
  );
}

/**
 * Turns a reader's `source`, whose items it modifies, into `{ projects, warnings }`.
 *
 * @param {{name: string, quadrant: number}[]} [options.priorities] Overrides default quadrants.
 * @param {{name: string, memberId: ?string}[]} [options.people] Anyone else is named in the notes.
 * @param {boolean} [options.canLink] Whether the team's plan has Gantt links.
 */
export function planImport(source, { fileName = '', ...options }) {
  if (source.items.length === 0 && !source.projects?.length) throw createFileRefusal('no_tasks');
  assertRowCount(source.items.length);
  const commentCount = source.items.reduce((sum, item) => sum + item.comments.length, 0);
  assertWithinLimit(commentCount, MAX_COMMENT_COUNT, 'too_many_comments');

  assertTotalTextLength(source.items);
  const items = foldSubtasks(source.items);
  assertTotalTextLength(items);

  const itemsByProject = groupBy(items, (item) => item.projectKey);
  const projects = source.projects ?? [...itemsByProject.keys()].map((key) => ({ key, name: key }));
  assertWithinLimit(projects.length, MAX_PROJECT_COUNT, 'too_many_projects');

  return {
    projects: projects.map((project) => ({
      ...project,
      name: shortenText(project.name) || getDefaultProjectName(fileName),
      // In other apps' files, a personal task has no assignee.
      assignsImporter: source.format !== 'fourmost',
      tasks: planTasks(itemsByProject.get(project.key) ?? [], options),
    })),
    warnings: listWarnings(source),
  };
}
