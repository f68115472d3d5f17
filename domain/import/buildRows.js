import { buildTask } from '../tasks/buildTask.js';
import { splitIntoComments } from '../tasks/fitTaskText.js';
import { getDefaultPosition } from '../tasks/positions.js';
import { removeMailAddresses } from '../text/removeMailAddresses.js';

/** A finished task without a completion time counts at its deadline, not in today's report. */
function getTimes(plannedTask, deadline, now) {
  const completedAt =
    plannedTask.status === 'done'
      ? Math.min(plannedTask.completedAt ?? deadline ?? plannedTask.createdAt ?? now, now)
      : null;
  return { completedAt, createdAt: Math.min(plannedTask.createdAt ?? completedAt ?? now, now) };
}

/** Comments belong to the importer, so another author's name goes into the text. */
function buildComments(comments, task, user) {
  let previousTime = task.createdAt;
  return comments
    .flatMap(({ body, authorName, createdAt }) => {
      const isOwn = !authorName || authorName === user.displayName;
      const parts = splitIntoComments(isOwn ? body : `${removeMailAddresses(authorName)}: ${body}`);
      return parts.map((part, index) => ({
        body: part,
        createdAt: index === 0 ? createdAt : null,
      }));
    })
    .map(({ body, createdAt }, index) => {
      // Comments are listed by time, so one without a time directly follows its predecessor.
      previousTime = createdAt ?? previousTime + 1;
      return {
        id: `${task.id}-${index}`,
        taskId: task.id,
        projectId: task.projectId,
        importId: task.importId,
        authorId: user.id,
        body,
        mentionIds: [],
        createdAt: previousTime,
        editedAt: null,
        deletedAt: null,
        version: 1,
      };
    });
}

/**
 * The `{ task, comments }` rows of a planned project, stored in `project` by `user`. Ids derive
 * from `idPrefix` and the order in the file, so a second run produces the same ones.
 */
export function buildRows(plannedProject, { project, user, importId, idPrefix, now }) {
  const getTaskId = (index) => `${idPrefix}-${index}`;
  const isPersonal = plannedProject.assignsImporter && project.visibility === 'private';

  return plannedProject.tasks.map((plannedTask, index) => {
    const { comments, tags, priority, assignee, blockerIndexes, ...fields } = plannedTask;
    const ownerId = isPersonal && !assignee ? user.id : fields.ownerId;
    const position = getDefaultPosition(now) + index;
    const baseTask = buildTask(
      { ...fields, ownerId, position },
      { project, actorId: user.id, now }
    );
    const task = {
      ...baseTask,
      ...getTimes(plannedTask, baseTask.deadline, now),
      id: getTaskId(index),
      tags,
      blockedBy: blockerIndexes.map(getTaskId),
      importId,
    };
    return { task, comments: buildComments(comments, task, user) };
  });
}
