import * as z from 'zod/mini';

import { compareByName } from '../../domain/compareByName.js';
import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { getPeriod, listTrendPeriods, PERIOD_UNITS } from '../../domain/reports/periods.js';
import { summarizeTasks } from '../../domain/reports/summarize.js';
import { daySchema, idSchema } from '../../domain/schemas.js';
import { requireProject } from '../core/access.js';
import { readRows } from '../core/database.js';
import { queryByMember } from '../teams/teamRecords.js';
import { countPeriodTasks, readPeriodTasks } from './taskQueries.js';

// `day` is any day of the period. A null `projectId` selects every project that the caller can read.
const reportInput = z.object({
  unit: z.enum(PERIOD_UNITS),
  day: daySchema,
  projectId: z.nullish(idSchema),
});

function getAnchor({ unit, day }, { user }) {
  return { unit, day, timeZone: user.timezone, weekStart: user.weekStart };
}

async function readProjects({ projectId }, caller) {
  if (projectId) return [await requireProject(projectId, caller)];
  return readRows(queryByMember('projects', caller.userId));
}

// Pro follows each project's team, so a Pro report omits the projects of free teams.
async function readProProjects(input, caller) {
  const projects = await readProjects(input, caller);
  const proProjects = projects.filter((project) => isPro(project, caller.now));
  if (proProjects.length === 0) {
    throw new Refusal('failed-precondition', 'pro_required', { feature: 'reports' });
  }
  return proProjects.sort(compareByName);
}

async function getSummary(input, caller) {
  const projects = await readProjects(input, caller);
  const scope = { projects, period: getPeriod(getAnchor(input, caller)), now: caller.now };
  const summary = summarizeTasks(await readPeriodTasks(scope), scope);
  return { period: scope.period, generatedAt: caller.now, ...summary };
}

async function readTrendPoint(projects, period) {
  const [created, completed] = await Promise.all([
    countPeriodTasks(projects, 'createdAt', period),
    countPeriodTasks(projects, 'completedAt', period),
  ]);
  return { period, created, completed };
}

async function getTrend(input, caller) {
  const projects = await readProProjects(input, caller);
  const periods = listTrendPeriods(getAnchor(input, caller));
  const points = await Promise.all(periods.map((period) => readTrendPoint(projects, period)));
  return { period: points.at(-1).period, generatedAt: caller.now, points };
}

async function exportCsv(input, caller) {
  const projects = await readProProjects(input, caller);
  const { formatReportCsv } = await import('../../domain/reports/reportCsv.js');
  const scope = { projects, period: getPeriod(getAnchor(input, caller)), now: caller.now };
  return {
    fileName: `fourmost-report-${input.unit}-${scope.period.firstDay}.csv`,
    text: formatReportCsv(await readPeriodTasks(scope), scope),
  };
}

export function createReportsFeature() {
  return {
    operations: {
      'reports.getSummary': { input: reportInput, run: getSummary },
      'reports.getTrend': { input: reportInput, run: getTrend },
      'reports.exportCsv': { input: reportInput, run: exportCsv },
    },
  };
}
