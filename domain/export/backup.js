import { compareByCreation } from '../compareByCreation.js';
import { groupBy } from '../groupBy.js';
import { listChecklistItems } from '../tasks/checklist.js';
import { compareByPosition } from '../tasks/positions.js';
import { isLive, isRestorable } from '../tasks/states.js';
import { getMemberName } from './memberName.js';

export const BACKUP_FORMAT = 'fourmost';
export const BACKUP_VERSION = 1;

const groupByTask = (rows) =>
  groupBy(rows.filter(isLive).sort(compareByCreation), (row) => row.taskId);

/** The export without its `projects`, which are fetched one at a time. */
export function buildAccountBackup({ user, teams, savedFilters }, now) {
  const {
    sessionsValidFrom,
    version,
    updatedAt,
    updatedBy,
    updatedFrom,
    appliedSequences,
    ...profile
  } = user;
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now,
    profile,
    teams: teams.map(({ name, members }) => ({ name, role: members[user.id].role })),
    savedFilters: savedFilters.filter(isLive).map(({ name, query }) => ({ name, query })),
  };
}

export function buildProjectBackup({ project, tasks, comments, attachments }, now) {
  const commentsByTask = groupByTask(comments);
  const attachmentsByTask = groupByTask(attachments);
  const sortedTasks = [...tasks].sort(compareByPosition);

  const exportComment = ({ authorId, body, createdAt }) => ({
    authorName: getMemberName(project, authorId),
    body,
    createdAt,
  });
  const exportAttachment = ({ fileName, mimeType, sizeBytes }) => ({
    fileName,
    mimeType,
    sizeBytes,
  });
  const exportTask = (task) => ({
    id: task.id,
    title: task.title,
    notes: task.notes,
    quadrant: task.quadrant,
    status: task.status,
    ownerName: task.ownerId && getMemberName(project, task.ownerId),
    startDate: task.startDate,
    dueDay: task.dueDay,
    deadline: task.dueDay ? null : task.deadline,
    repeat: task.repeat,
    createdAt: task.createdAt,
    completedAt: task.completedAt,
    tags: task.tags,
    checklist: listChecklistItems(task).map(({ text, done }) => ({ text, done })),
    blockedBy: task.blockedBy,
    comments: (commentsByTask.get(task.id) ?? []).map(exportComment),
    attachments: (attachmentsByTask.get(task.id) ?? []).map(exportAttachment),
  });

  return {
    name: project.name,
    archived: project.archived,
    quadrantNames: project.quadrantNames,
    members: Object.values(project.members).map(({ displayName, role }) => ({ displayName, role })),
    tasks: sortedTasks.filter(isLive).map(exportTask),
    trash: sortedTasks.filter((task) => isRestorable(task, now)).map(exportTask),
  };
}
