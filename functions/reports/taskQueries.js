import { DAY_MS } from '../../domain/days.js';
import { db } from '../core/database.js';

const MAX_IN_FILTER_VALUES = 30;

// A day deadline ends in the assignee's time zone, up to 26 hours after that day ends for the reader.
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

const REPORT_FIELDS = [
  'projectId',
  'quadrant',
  'ownerId',
  'createdAt',
  'createdBy',
  'completedAt',
  'completedBy',
  'deadline',
  'dueDay',
];

function queryLiveTasks(projects) {
  const queries = [];
  for (let index = 0; index < projects.length; index += MAX_IN_FILTER_VALUES) {
    const ids = projects.slice(index, index + MAX_IN_FILTER_VALUES).map(({ id }) => id);
    queries.push(
      db.collection('tasks').where('projectId', 'in', ids).where('deletedAt', '==', null)
    );
  }
  return queries;
}

function whereInPeriod(query, field, { start, end }) {
  return query.where(field, '>=', start).where(field, '<', end);
}

function listPeriodQueries(liveTasks, period, now) {
  const created = whereInPeriod(liveTasks, 'createdAt', period);
  const completed = whereInPeriod(liveTasks, 'completedAt', period);
  const openAndDue = liveTasks
    .where('completedAt', '==', null)
    .where('deadline', '<', period.end + TIME_ZONE_MARGIN_MS);
  if (period.end > now) return [created, completed, openAndDue];

  const completedLate = liveTasks
    .where('completedAt', '>=', period.end)
    .where('deadline', '<', period.end);
  return [created, completed, openAndDue, completedLate];
}

/** Reads only the tasks that can contribute to a metric of `period`. */
export async function readPeriodTasks({ projects, period, now }) {
  const snapshots = await Promise.all(
    queryLiveTasks(projects)
      .flatMap((liveTasks) => listPeriodQueries(liveTasks, period, now))
      .map((query) => query.select(...REPORT_FIELDS).get())
  );
  const documentsById = new Map(snapshots.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc]));
  return [...documentsById.values()].map((doc) => doc.data());
}

/** Counts the tasks whose `field` is in `period` from the index, without reading any document. */
export async function countPeriodTasks(projects, field, period) {
  const snapshots = await Promise.all(
    queryLiveTasks(projects).map((query) => whereInPeriod(query, field, period).count().get())
  );
  return snapshots.reduce((total, snapshot) => total + snapshot.data().count, 0);
}
