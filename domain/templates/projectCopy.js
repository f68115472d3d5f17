import { getCopyFields } from '../tasks/copyTask.js';
import { getNextOccurrenceId } from '../tasks/occurrences.js';
import { compareByPosition } from '../tasks/positions.js';
import { isLive, isOpen } from '../tasks/states.js';

/**
 * Returns the payloads that copy `tasks` into the new `project`: open, in the same order, without
 * dates or owners, and with only the latest occurrence of a repeating task.
 */
export function listCopiedTasks(tasks, { project, includesCompleted, now }) {
  const liveTasks = tasks.filter(isLive);
  const liveIds = new Set(liveTasks.map(({ id }) => id));
  return liveTasks
    .filter((task) => includesCompleted || isOpen(task))
    .filter((task) => !liveIds.has(getNextOccurrenceId(task.id)))
    .sort(compareByPosition)
    .map((task, position) => {
      const { startDate, dueDay, deadline, ownerId, ...fields } = getCopyFields(task, project, now);
      return { ...fields, position };
    });
}
