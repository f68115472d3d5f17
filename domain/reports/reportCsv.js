import { compareByName } from '../compareByName.js';
import { formatCsv } from '../csv.js';
import { getMemberName } from '../export/memberName.js';
import { QUADRANTS } from '../tasks/quadrants.js';
import { getCompletionRate, UNASSIGNED_ID } from './metrics.js';
import { summarizeTasks } from './summarize.js';

const HEADER = [
  'From',
  'To',
  'Project',
  'Member',
  'Created',
  'Completed',
  'Overdue',
  'Open and due',
  'Completion rate',
  ...QUADRANTS.map((quadrant) => `Completed in Q${quadrant}`),
];

function getRowName(project, memberId) {
  return memberId === UNASSIGNED_ID ? 'No owner' : getMemberName(project, memberId);
}

function formatCounts(counts) {
  const rate = getCompletionRate(counts);
  return [
    counts.created,
    counts.completed,
    counts.overdue,
    counts.openDue,
    rate === null ? '—' : `${Math.round(rate * 100)}%`,
    ...QUADRANTS.map((quadrant) => counts.completedByQuadrant[quadrant]),
  ];
}

/** Returns the report with one row for each project and member that has a non-zero figure. */
export function formatReportCsv(tasks, { projects, period, now }) {
  const rows = projects.flatMap((project) => {
    const projectTasks = tasks.filter((task) => task.projectId === project.id);
    const { byMember } = summarizeTasks(projectTasks, { projects: [project], period, now });
    return Object.entries(byMember)
      .map(([memberId, counts]) => ({ name: getRowName(project, memberId), counts }))
      .sort(compareByName)
      .map(({ name, counts }) => [
        period.firstDay,
        period.lastDay,
        project.name,
        name,
        ...formatCounts(counts),
      ]);
  });
  return formatCsv([HEADER, ...rows]);
}
