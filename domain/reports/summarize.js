import { METRICS } from './metrics.js';

const METRIC_ENTRIES = Object.entries(METRICS);

export function createCounts() {
  const completedByQuadrant = { 1: 0, 2: 0, 3: 0, 4: 0 };
  return { created: 0, completed: 0, overdue: 0, openDue: 0, completedByQuadrant };
}

function incrementCounts(counts, metric, task) {
  counts[metric] += 1;
  if (metric === 'completed') counts.completedByQuadrant[task.quadrant] += 1;
}

/** Counts the live `tasks` of `projects`. Returns { totals, byMember: { memberId: counts } }. */
export function summarizeTasks(tasks, { projects, period, now }) {
  const contexts = new Map(projects.map((project) => [project.id, { period, now, project }]));
  const totals = createCounts();
  const byMember = {};

  for (const task of tasks) {
    for (const [metric, { includes, getMemberId }] of METRIC_ENTRIES) {
      if (!includes(task, contexts.get(task.projectId))) continue;
      const memberId = getMemberId(task);
      byMember[memberId] ??= createCounts();
      incrementCounts(byMember[memberId], metric, task);
      incrementCounts(totals, metric, task);
    }
  }
  return { totals, byMember };
}
