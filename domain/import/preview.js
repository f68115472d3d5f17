import { groupBy } from '../groupBy.js';
import { shortenText } from './planImport.js';

const SAMPLE_TITLE_COUNT = 3;

const isOpen = (task) => task.status !== 'done';
const sumBy = (tasks, getCount) => tasks.reduce((sum, task) => sum + getCount(task), 0);

function listPriorities(tasks) {
  return [...groupBy(tasks, (task) => task.priority)]
    .map(([name, group]) => {
      const openTasks = group.filter(isOpen);
      return {
        name,
        quadrant: group[0].quadrant,
        taskCount: group.length,
        openCount: openTasks.length,
        titles: openTasks.slice(0, SAMPLE_TITLE_COUNT).map((task) => task.title),
      };
    })
    .sort((a, b) => !a.name - !b.name || a.quadrant - b.quadrant);
}

function listPeople(tasks) {
  const assignees = tasks.flatMap((task) => task.assignee ?? []);
  return [...groupBy(assignees, ({ name }) => name).values()]
    .map((group) => ({ ...group[0], taskCount: group.length }))
    .sort((a, b) => b.taskCount - a.taskCount);
}

/** What the app shows of a `plan`: enough to redraw the matrix for any choice of quadrants. */
export function buildPreview(source, plan) {
  const tasks = plan.projects.flatMap((project) => project.tasks);
  return {
    format: source.format,
    projectNames: plan.projects.map((project) => project.name),
    taskCount: tasks.length,
    doneCount: tasks.length - tasks.filter(isOpen).length,
    checklistItemCount: sumBy(tasks, (task) => Object.keys(task.checklist).length),
    commentCount: sumBy(tasks, (task) => task.comments.length),
    priorities: listPriorities(tasks),
    people: listPeople(tasks),
    columns: (source.columns ?? []).map(({ name, field, example }) => ({
      name,
      field,
      example: shortenText(example),
    })),
    hasHeader: source.hasHeader ?? null,
    ambiguousDate: source.ambiguousDate ?? null,
    warnings: plan.warnings,
  };
}
