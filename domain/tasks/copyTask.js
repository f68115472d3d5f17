import { canBeAssigned } from '../access.js';

/** The payload that creates an open copy of `task` in `project`, with no comments, files or links. */
export function getCopyFields(task, project, now) {
  const openItems = Object.entries(task.checklist).map(([id, item]) => [
    id,
    { ...item, done: false },
  ]);
  return {
    projectId: project.id,
    title: task.title,
    notes: task.notes,
    quadrant: task.quadrant,
    position: task.position,
    startDate: task.startDate,
    repeat: task.repeat,
    tags: Object.fromEntries(task.tags.map((tag) => [tag, true])),
    checklist: Object.fromEntries(openItems),
    ...(task.dueDay ? { dueDay: task.dueDay } : { deadline: task.deadline }),
    ...(canBeAssigned(project, task.ownerId, now) && { ownerId: task.ownerId }),
  };
}
