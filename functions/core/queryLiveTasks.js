import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { db } from './database.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** The queries that together match the tasks of `projects` that are not soft-deleted. */
export function queryLiveTasks(projects) {
  const projectIds = projects.map(({ id }) => id);
  return splitIntoChunks(projectIds, MAX_IN_FILTER_VALUE_COUNT).map((ids) =>
    db.collection('tasks').where('projectId', 'in', ids).where('deletedAt', '==', null)
  );
}
