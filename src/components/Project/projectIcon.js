export function getProjectIcon(project) {
  if (project.isInbox) return 'inbox';
  return project.visibility === 'shared' ? 'users' : 'lock';
}
