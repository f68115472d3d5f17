import { groupBy } from '../groupBy.js';
import { toSingleLine } from '../text/plainText.js';
import { addExtra, addWarning, joinTitles, keepUnreadValue } from './items.js';

/** Maps each sub-task to its parent, which is named by its key or, as in Asana, by its title. */
function findParents(items) {
  const itemsByKey = groupBy(items, (item) => item.key);
  const itemsByTitle = groupBy(items, (item) => item.title);
  // Of several items with one key or title, the nearest above is the parent.
  const latestByKey = new Map();
  const latestByTitle = new Map();
  const findParent = (name) =>
    latestByKey.get(name) ??
    itemsByKey.get(name)?.[0] ??
    latestByTitle.get(name) ??
    itemsByTitle.get(name)?.[0];

  const parents = new Map();
  for (const item of items) {
    const parent = item.parentKey && findParent(item.parentKey);
    if (parent) parents.set(item, parent);
    else if (item.parentKey) keepUnreadValue(item, 'missing_parent', 'Sub-task of', item.parentKey);
    latestByKey.set(item.key, item);
    latestByTitle.set(item.title, item);
  }
  return parents;
}

/** A checklist item has no deadline or owner, and is out of sight once its task is done. */
function needsOwnTask(item, parent) {
  const hasOtherOwner = item.assignee && item.assignee.name !== parent.assignee?.name;
  const outlivesParent = parent.status === 'done' && item.status !== 'done';
  return Boolean(item.dueDay || item.deadline || item.repeat || hasOtherOwner || outlivesParent);
}

/** Maps each item to the one whose task holds it: itself or an ancestor. A cycle ends at a member. */
function findHosts(items, parents) {
  const hosts = new Map();
  for (const item of items) {
    const path = new Set();
    let current = item;
    while (!hosts.has(current) && !path.has(current)) {
      path.add(current);
      const parent = parents.get(current);
      if (parent && !needsOwnTask(current, parent)) current = parent;
    }
    const host = hosts.get(current) ?? current;
    path.forEach((member) => hosts.set(member, host));
  }
  return hosts;
}

/** Gives each sub-task without a project, as in Asana, that of its nearest ancestor with one. */
function inheritProjects(items, parents) {
  const childrenByParent = groupBy([...parents.keys()], (item) => parents.get(item));
  const itemsWithProject = new Set(items.filter((item) => item.projectKey));
  // The loop also visits the entries that it adds.
  for (const parent of itemsWithProject) {
    for (const child of childrenByParent.get(parent) ?? []) {
      child.projectKey ||= parent.projectKey;
      itemsWithProject.add(child);
    }
  }
}

function mergeIntoChecklist(host, item) {
  const title = toSingleLine(item.title) || 'Untitled sub-task';
  const details = [
    item.notes,
    item.priority && item.priority !== host.priority && item.priority,
    item.startDate && `Start: ${item.startDate}`,
    item.tags.length > 0 && `Tags: ${item.tags.join(', ')}`,
    item.blockers.size > 0 && `Waits on: ${joinTitles(item.blockers)}`,
    ...item.extras.filter((extra) => !host.extras.includes(extra)),
  ];
  host.checklist.push({ text: title, done: item.status === 'done' }, ...item.checklist);
  addExtra(host, title, details.filter(Boolean).join('; '));
  for (const comment of item.comments) {
    host.comments.push({ ...comment, body: `(${title}) ${comment.body}` });
  }
}

/** Moves sub-tasks into their ancestors' checklists, and returns the items that remain tasks. */
export function foldSubtasks(items) {
  const parents = findParents(items);
  inheritProjects(items, parents);
  const hosts = findHosts(items, parents);
  for (const [item, parent] of parents) {
    if (hosts.get(item) !== item) {
      mergeIntoChecklist(hosts.get(item), item);
    } else if (hosts.get(parent) !== item) {
      addExtra(item, 'Sub-task of', parent.title);
      addExtra(hosts.get(parent), 'Sub-task', item.title);
      addWarning(item, 'separate_subtask', parent.title);
    }
  }
  return items.filter((item) => hosts.get(item) === item);
}
