import { compareByPosition } from '../tasks/positions.js';

export function getMemberName(project, userId) {
  return project.members[userId]?.displayName ?? 'Former member';
}

export function listChecklistItems(task) {
  return Object.entries(task.checklist)
    .map(([id, item]) => ({ ...item, id }))
    .sort(compareByPosition)
    .map(({ text, done }) => ({ text, done }));
}
