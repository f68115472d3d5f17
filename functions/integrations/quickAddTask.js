import {
  listAssignableMembers,
  parseQuickAdd,
  toTaskFields,
} from '../../domain/quickAdd/parseQuickAdd.js';
import { resolveDefaultProject } from './defaultProject.js';
import { createTask, deriveTaskId } from './taskWrites.js';

/** Creates a task from quick-add `text` in one of `user`'s `projects`. Returns `{ task, project }`. */
export async function quickAddTask(text, { user, projects, requestId, now }) {
  const defaultProject = await resolveDefaultProject(user, projects, now);
  const parsed = parseQuickAdd(text, {
    now,
    timeZone: user.timezone,
    userId: user.id,
    projects,
    members: listAssignableMembers(defaultProject, now),
  });
  const project = projects.find(({ id }) => id === parsed.projectId) ?? defaultProject;
  const fields = { ownerId: user.id, ...toTaskFields(parsed), projectId: project.id };
  const task = await createTask(deriveTaskId(user.id, requestId), fields, { userId: user.id, now });
  return { task, project };
}
