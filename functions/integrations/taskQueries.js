import { readRows } from '../core/database.js';
import { queryLiveTasks } from '../core/queryLiveTasks.js';
import { queryByMember } from '../teams/teamRecords.js';

// Notes are left out: they are most of a task's size, and no integration shows them.
const TASK_FIELDS = [
  'projectId',
  'title',
  'quadrant',
  'dueDay',
  'deadline',
  'version',
  'updatedAt',
];

export async function readActiveProjects(userId) {
  const query = queryByMember('projects', userId);
  return (await readRows(query)).filter((project) => !project.archived);
}

/** Earliest deadline first, then undated tasks by quadrant. */
function compareByUrgency(a, b) {
  if (a.deadline !== b.deadline) return (a.deadline ?? Infinity) - (b.deadline ?? Infinity);
  return a.quadrant - b.quadrant || (a.id < b.id ? -1 : 1);
}

async function readOpenTasks({ projects, ownerId }, refineQuery) {
  const queries = queryLiveTasks(projects).map((liveTasks) => {
    const query = liveTasks.where('completedAt', '==', null).select(...TASK_FIELDS);
    return refineQuery(ownerId ? query.where('ownerId', '==', ownerId) : query);
  });
  const pages = await Promise.all(queries.map((query) => readRows(query)));
  return pages.flat().sort(compareByUrgency);
}

// `scope` below is `{ projects, ownerId? }`.

export function readAllOpenTasks(scope) {
  return readOpenTasks(scope, (query) => query);
}

export function readDatedTasks(scope, maxDeadline = Number.MAX_SAFE_INTEGER) {
  return readOpenTasks(scope, (query) => query.where('deadline', '<=', maxDeadline));
}

export async function readMostUrgentTasks(scope, count) {
  const pages = await Promise.all([
    readOpenTasks(scope, (query) =>
      query.where('deadline', '>=', 0).orderBy('deadline').limit(count)
    ),
    readOpenTasks(scope, (query) =>
      query.where('deadline', '==', null).orderBy('quadrant').limit(count)
    ),
  ]);
  return pages.flat().slice(0, count);
}
