import { isOverdue } from '../tasks/deadlines.js';
import { QUADRANTS } from '../tasks/quadrants.js';
import { isOpen } from '../tasks/states.js';
import { METRICS } from './metrics.js';
import { isInPeriod } from './periods.js';

export function isTeamProject(project) {
  return !project.archived && project.memberIds.length > 1;
}

export function getWorkloadKey({ ownerId, quadrant }) {
  return `${ownerId}:${quadrant}`;
}

/** Returns each member's open tasks, most Q1 tasks first. `openCounts` is keyed by getWorkloadKey. */
export function listWorkloads(projects, openCounts) {
  const memberIds = new Set(projects.flatMap((project) => project.memberIds));
  return [...memberIds]
    .map((ownerId) => {
      const entries = QUADRANTS.map((quadrant) => [
        quadrant,
        openCounts[getWorkloadKey({ ownerId, quadrant })] ?? 0,
      ]);
      const openCount = entries.reduce((sum, [, count]) => sum + count, 0);
      return { memberId: ownerId, openCount, byQuadrant: Object.fromEntries(entries) };
    })
    .sort((a, b) => b.byQuadrant[1] - a.byQuadrant[1] || b.openCount - a.openCount);
}

// A user waits for a task that they delegated, or that blocks one of their own.
function listAwaitedTasks(openTasks, { waitingUserId, assigneeId }) {
  const blockerIds = new Set(
    openTasks.filter((task) => task.ownerId === waitingUserId).flatMap((task) => task.blockedBy)
  );
  return openTasks.filter(
    (task) =>
      task.ownerId === assigneeId && (task.assignedBy === waitingUserId || blockerIds.has(task.id))
  );
}

/** Groups live `tasks` into the sections of a one-to-one between `viewerId` and `personId`. */
export function buildAgenda(tasks, { personId, viewerId, week, now }) {
  const late = tasks.filter((task) => task.ownerId === personId && isOverdue(task, now));
  const finished = tasks
    .filter(
      (task) =>
        isInPeriod(task.completedAt, week) && METRICS.completed.getMemberId(task) === personId
    )
    .sort((a, b) => b.completedAt - a.completedAt);
  if (personId === viewerId) return { late, finished };

  const openTasks = tasks.filter(isOpen);
  return {
    late,
    awaitedFromPerson: listAwaitedTasks(openTasks, {
      waitingUserId: viewerId,
      assigneeId: personId,
    }),
    awaitedFromViewer: listAwaitedTasks(openTasks, {
      waitingUserId: personId,
      assigneeId: viewerId,
    }),
    finished,
  };
}
