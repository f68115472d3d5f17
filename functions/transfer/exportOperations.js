import { compareByName } from '../../domain/compareByName.js';
import { Refusal } from '../../domain/errors.js';
import { buildAccountBackup, buildProjectBackup } from '../../domain/export/backup.js';
import { formatTasksCsv } from '../../domain/export/tasksCsv.js';
import { isPro } from '../../domain/plans.js';
import { compareByPosition } from '../../domain/tasks/positions.js';
import { requireProject } from '../core/access.js';
import { db, readRows } from '../core/database.js';
import { queryByMember } from '../teams/teamRecords.js';

export async function exportAccount(_input, { user, userId, now }) {
  const [projects, teams, savedFilters] = await Promise.all([
    readRows(queryByMember('projects', userId)),
    readRows(queryByMember('teams', userId)),
    readRows(db.collection('savedFilters').where('userId', '==', userId)),
  ]);
  return {
    account: buildAccountBackup({ user, teams, savedFilters }, now),
    projectIds: projects.sort(compareByName).map(({ id }) => id),
  };
}

export async function exportProject({ projectId }, caller) {
  const project = await requireProject(projectId, caller);
  const queries = [
    db.collection('tasks'),
    db.collectionGroup('comments'),
    db.collection('attachments'),
  ];
  const [tasks, comments, attachments] = await Promise.all(
    queries.map((query) => readRows(query.where('projectId', '==', projectId)))
  );
  return buildProjectBackup({ project, tasks, comments, attachments }, caller.now);
}

async function readLiveTasks({ id }) {
  const query = db.collection('tasks').where('projectId', '==', id).where('deletedAt', '==', null);
  return (await readRows(query)).sort((a, b) => a.quadrant - b.quadrant || compareByPosition(a, b));
}

function selectTasks(tasks, taskIds) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  return taskIds.flatMap((id) => tasksById.get(id) ?? []);
}

/** Pro follows each project's team, so the tasks of free teams' projects are omitted. */
export async function exportCsv({ projectIds, taskIds }, caller) {
  const allProjects = await Promise.all(
    [...new Set(projectIds)].map((id) => requireProject(id, caller))
  );
  const projects = allProjects.filter((project) => isPro(project, caller.now));
  if (projects.length === 0) throw new Refusal('failed-precondition', 'pro_required');

  const tasks = (await Promise.all(projects.map(readLiveTasks))).flat();
  const options = { projects, timeZone: caller.user.timezone };
  return {
    text: formatTasksCsv(taskIds ? selectTasks(tasks, taskIds) : tasks, options),
    omittedProjectCount: allProjects.length - projects.length,
  };
}
