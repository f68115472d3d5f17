import { selectDefaultProject } from '../../domain/integrations/defaultProject.js';
import { listAssignableMembers, parseQuickAdd, toTaskFields } from '../../domain/quickAdd.js';
import { createTask, deriveTaskId } from './taskWrites.js';

/** Creates a task from quick-add `text` in one of `user`'s `projects`, by default assigned to them. */
export function quickAddTask(text, { user, projects, requestId, now }) {
  const defaultProject = selectDefaultProject(user, projects, now);
  const parsed = parseQuickAdd(text, {
    now,
    timeZone: user.timezone,
    userId: user.id,
    projects,
    members: listAssignableMembers(defaultProject, now),
  });
  const fields = {
    ...toTaskFields(parsed),
    projectId: parsed.projectId ?? defaultProject.id,
    ownerId: parsed.ownerId ?? user.id,
  };
  return createTask(deriveTaskId(user.id, requestId), fields, { userId: user.id, now });
}
