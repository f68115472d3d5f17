const ADJACENT_QUADRANTS = {
  up: { 3: 1, 4: 2 },
  down: { 1: 3, 2: 4 },
  left: { 2: 1, 4: 3 },
  right: { 1: 2, 3: 4 },
};

/** The task next to `task` on the 2×2 grid, if any. `getTasks(quadrant)` lists a cell in order. */
export function findNeighbour(task, direction, getTasks) {
  const tasks = getTasks(task.quadrant);
  const index = tasks.findIndex(({ id }) => id === task.id);
  const adjacentQuadrant = ADJACENT_QUADRANTS[direction][task.quadrant];
  const adjacentTasks = adjacentQuadrant ? getTasks(adjacentQuadrant) : [];

  if (direction === 'up') return tasks[index - 1] ?? adjacentTasks.at(-1);
  if (direction === 'down') return tasks[index + 1] ?? adjacentTasks[0];
  return adjacentTasks[index] ?? adjacentTasks.at(-1);
}
