import { canBeAssigned } from '../access.js';

/** The payload fields that a copy or a next occurrence takes from `task`, with its checklist open. */
export function getContentFields(task) {
  const openItems = Object.entries(task.checklist).map(([id, item]) => [
    id,
    { ...item, done: false },
  ]);
  return {
    title: task.title,
    notes: task.notes,
    quadrant: task.quadrant,
    position: task.position,
    repeat: task.repeat,
    tags: Object.fromEntries(task.tags.map((tag) => [tag, true])),
    checklist: Object.fromEntries(openItems),
  };
}

/** The payload that creates an open copy of `task` in `project`, with no comments, files or links. */
export function getCopyFields(task, project, now) {
  return {
    ...getContentFields(task),
    projectId: project.id,
    startDate: task.startDate,
    ...(task.dueDay ? { dueDay: task.dueDay } : { deadline: task.deadline }),
    ...(canBeAssigned(project, task.ownerId, now) && { ownerId: task.ownerId }),
  };
}
