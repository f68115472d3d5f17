export function getMemberName(project, userId) {
  return project.members[userId]?.displayName ?? 'Former member';
}
