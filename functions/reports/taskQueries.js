import { DAY_MS } from '../../domain/days.js';
import { queryLiveTasks } from '../core/queryLiveTasks.js';

// A day deadline ends in the assignee's time zone, up to 26 hours after that day ends for the reader.
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

// Decoding fields is most of a report's time, and most of its tasks count only as created.
const CREATION_FIELDS = ['projectId', 'createdAt', 'createdBy'];
const REPORT_FIELDS = [
  ...CREATION_FIELDS,
  'quadrant',
  'ownerId',
  'completedAt',
  'completedBy',
  'deadline',
  'dueDay',
];

function whereInPeriod(query, field, { start, end }) {
  return query.where(field, '>=', start).where(field, '<', end);
}

function listPeriodQueries(liveTasks, period, now) {
  const created = whereInPeriod(liveTasks.select(...CREATION_FIELDS), 'createdAt', period);
  const reportTasks = liveTasks.select(...REPORT_FIELDS);
  const completed = whereInPeriod(reportTasks, 'completedAt', period);
  const openAndDue = reportTasks
    .where('completedAt', '==', null)
    .where('deadline', '<', period.end + TIME_ZONE_MARGIN_MS);
  if (period.end > now) return [created, completed, openAndDue];

  const completedLate = reportTasks
    .where('completedAt', '>=', period.end)
    .where('deadline', '<', period.end);
  return [created, completed, openAndDue, completedLate];
}

/** Reads only the tasks that can contribute to a metric of `period`. */
export async function readPeriodTasks({ projects, period, now }) {
  const snapshots = await Promise.all(
    queryLiveTasks(projects)
      .flatMap((liveTasks) => listPeriodQueries(liveTasks, period, now))
      .map((query) => query.get())
  );
  // A task that a later query also returns replaces its copy with only the CREATION_FIELDS.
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
