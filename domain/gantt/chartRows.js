import { compareByPosition } from '../tasks/positions.js';

const startInstants = new WeakMap();

// Cached, because a sort would otherwise parse each start date a dozen times.
function getStartInstant(task) {
  if (!task.startDate) return task.deadline;
  if (!startInstants.has(task)) startInstants.set(task, Date.parse(task.startDate));
  return startInstants.get(task);
}

export function compareByQuadrantAndStart(a, b) {
  return (
    a.quadrant - b.quadrant || getStartInstant(a) - getStartInstant(b) || compareByPosition(a, b)
  );
}

/**
 * Returns `rows`, which has `{ quadrant, taskCount }` before each quadrant's `{ task }` rows, and
 * `links`, the `{ from, to }` pairs of rows in which `to` waits on `from`.
 */
export function buildChartRows(sortedTasks) {
  const rows = [];
  const rowsByTaskId = new Map();
  let heading = null;

  for (const task of sortedTasks) {
    const { quadrant } = task;
    if (quadrant !== heading?.quadrant) {
      heading = { key: `quadrant:${quadrant}`, index: rows.length, quadrant, taskCount: 0 };
      rows.push(heading);
    }
    heading.taskCount += 1;
    rows.push({ key: task.id, index: rows.length, task });
    rowsByTaskId.set(task.id, rows.at(-1));
  }

  const links = sortedTasks
    .filter((task) => task.blockedBy.length > 0)
    .flatMap(({ id, blockedBy }) =>
      blockedBy.map((blockerId) => ({
        from: rowsByTaskId.get(blockerId),
        to: rowsByTaskId.get(id),
      }))
    )
    .filter((link) => link.from);
  return { rows, links };
}
