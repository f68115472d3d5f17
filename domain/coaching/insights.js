import { METRICS } from '../reports/metrics.js';
import { getPeriod, isInPeriod } from '../reports/periods.js';
import { isLive } from '../tasks/states.js';

export const INSIGHT_WEEK_COUNT = 6;

const isScheduled = (task) => task.quadrant === 2;
const hasSlid = (task) => task.slidToUrgent;

function getScheduledAdvice(share, tasks) {
  if (share >= 0.4) return 'healthy';
  const countTasks = (quadrant) => tasks.filter((task) => task.quadrant === quadrant).length;
  const [largestQuadrant] = [1, 3, 4].sort((a, b) => countTasks(b) - countTasks(a));
  return { 1: 'mostlyUrgent', 3: 'mostlyDelegable', 4: 'mostlyUnimportant' }[largestQuadrant];
}

function getSlidAdvice(share) {
  if (share >= 0.5) return 'high';
  return share >= 0.2 ? 'moderate' : 'healthy';
}

// Each insight is the share of `isInSample` tasks for which `isCounted` holds.
const INSIGHT_RULES = {
  scheduled: {
    isInSample: () => true,
    isCounted: isScheduled,
    minSampleSize: 10,
    getAdvice: getScheduledAdvice,
  },
  slid: {
    isInSample: (task) => isScheduled(task) || hasSlid(task),
    isCounted: hasSlid,
    minSampleSize: 5,
    getAdvice: getSlidAdvice,
  },
};

export function isCompletedBy(task, userId) {
  return isLive(task) && task.status === 'done' && METRICS.completed.getMemberId(task) === userId;
}

function getShare(tasks, rule) {
  return tasks.length === 0 ? null : tasks.filter(rule.isCounted).length / tasks.length;
}

/**
 * Returns one insight for each rule, over the weeks that end with the one containing `today`.
 * `advice` is null while `missingCount` more completed tasks are needed.
 */
export function listInsights(completedTasks, { today, timeZone, weekStart }) {
  const periods = Array.from({ length: INSIGHT_WEEK_COUNT }, (_, index) =>
    getPeriod({ unit: 'week', day: today, timeZone, weekStart }, index + 1 - INSIGHT_WEEK_COUNT)
  );
  return Object.entries(INSIGHT_RULES).map(([name, rule]) => {
    const weeklySamples = periods.map((period) =>
      completedTasks.filter((task) => isInPeriod(task.completedAt, period) && rule.isInSample(task))
    );
    const sample = weeklySamples.flat();
    const share = getShare(sample, rule);
    const missingCount = Math.max(0, rule.minSampleSize - sample.length);
    return {
      name,
      share,
      sampleSize: sample.length,
      missingCount,
      advice: missingCount === 0 ? rule.getAdvice(share, sample) : null,
      weeks: periods.map(({ firstDay }, index) => ({
        firstDay,
        share: getShare(weeklySamples[index], rule),
      })),
    };
  });
}
