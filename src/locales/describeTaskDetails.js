import { formatAbsoluteDeadline } from './format';

/** The owner and deadline, for text that leaves the app, where "You" and "Today" would mislead. */
export function describeTaskDetails(task, project, clock) {
  const ownerName = project.visibility === 'shared' && project.members[task.ownerId]?.displayName;
  return [formatAbsoluteDeadline(task, clock), ownerName].filter(Boolean).join(' · ');
}
