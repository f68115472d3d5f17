import { listProjectFeeds, listUserFeeds, listWholeFeeds, PROJECT_ENTITIES } from './feeds';
import { followIncrementalFeed } from './followIncrementalFeed';
import { followWholeFeeds } from './followWholeFeeds';

/**
 * Mirrors everything that a user can read, for the length of one connection.
 * `onCurrent` is called once the profile and the project list are. Returns a stop function.
 */
export function followAccount(userId, { onCurrent, ...options }) {
  const { copy, getPastServerTime, onProjectProgress } = options;
  const stopFunctionsByProjectId = new Map();
  const stopFunctions = [];

  const followFromCursor = (feed, handlers) =>
    followIncrementalFeed(feed, { ...options, ...handlers, startTime: getPastServerTime() });

  // A purge leaves no tombstones for a task's comments and files. A row updated since
  // `updatedBefore` stays, because its task may not have arrived yet.
  function removeRowsWithoutTask(projectId, updatedBefore) {
    const isOrphan = (row) =>
      row.projectId === projectId &&
      row.updatedAt < updatedBefore &&
      !copy.getRow('task', row.taskId);
    copy.removeWhere('comment', isOrphan);
    copy.removeWhere('attachment', isOrphan);
  }

  function followProject(projectId) {
    const startTime = getPastServerTime();
    const taskHandlers = {
      onProgress: (rowCount) => onProjectProgress(projectId, rowCount),
      onCurrent: () => removeRowsWithoutTask(projectId, startTime),
    };
    const stops = listProjectFeeds(projectId).map((feed) =>
      followFromCursor(feed, feed.entity === 'task' ? taskHandlers : {})
    );
    stopFunctionsByProjectId.set(projectId, stops);
  }

  function stopProject(projectId) {
    stopFunctionsByProjectId.get(projectId).forEach((stop) => stop());
    stopFunctionsByProjectId.delete(projectId);
  }

  function handleCopyUpdate(entity, updates) {
    if (entity !== 'project') return;
    for (const { id, before, after } of updates) {
      if (!before) followProject(id);
      if (!after) {
        stopProject(id);
        onProjectProgress(id, null);
      }
    }
  }

  function followIncrementalFeeds() {
    const userFeeds = listUserFeeds(userId);
    for (const entity of [...PROJECT_ENTITIES, ...userFeeds.map((feed) => feed.entity)]) {
      copy.removeExpired(entity, getPastServerTime());
    }
    copy.getRows('project').forEach((project) => followProject(project.id));
    stopFunctions.push(copy.subscribe(handleCopyUpdate));
    stopFunctions.push(...userFeeds.map((feed) => followFromCursor(feed)));
  }

  function handleCurrent() {
    followIncrementalFeeds();
    onCurrent();
  }
  stopFunctions.push(
    followWholeFeeds(listWholeFeeds(userId), { ...options, onCurrent: handleCurrent })
  );

  return () => {
    stopFunctions.forEach((stop) => stop());
    [...stopFunctionsByProjectId.keys()].forEach(stopProject);
  };
}
