import { formatDayForReader, formatTimeForReader } from '../dateFormats.js';
import { getDueDay } from '../tasks/deadlines.js';

const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short' };
const EXCERPT_LENGTH = 140;
const ROLE_PHRASES = { editor: 'an editor', viewer: 'a viewer' };

const TITLE_FORMATTERS = {
  assigned: (actorName, title) => `${actorName} assigned you “${title}”`,
  comment: (actorName, title) => `${actorName} commented on “${title}”`,
  mention: (actorName, title) => `${actorName} mentioned you on “${title}”`,
  completed: (actorName, title) => `${actorName} completed “${title}”`,
  due_soon: (_actorName, title) => `Your task “${title}” is due soon`,
  overdue: (_actorName, title) => `Your task “${title}” is overdue`,
};

// The text is stored, so it uses absolute dates: "tomorrow" would be wrong a day later.
function formatDeadline(task, reader) {
  const day = formatDayForReader(getDueDay(task, reader.timeZone), DAY_FORMAT, reader);
  return task.dueDay ? day : `${day}, ${formatTimeForReader(task.deadline, reader)}`;
}

export function formatContext(task, project, reader) {
  if (task.deadline === null) return project.name;
  return `${project.name} · Due ${formatDeadline(task, reader)}`;
}

function formatExcerpt(text) {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = codePoints.length > EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, EXCERPT_LENGTH).join('') + suffix;
}

/** Returns the `title` and `body` of `event`, in the recipient's zone, region and clock. */
export function describeTaskEvent(event, { task, project, ...reader }) {
  const actorName = project.members[event.actorId]?.displayName ?? 'Someone';
  const formatTitle = TITLE_FORMATTERS[event.isMention ? 'mention' : event.type];
  const context = formatContext(task, project, reader);
  return {
    title: formatTitle(actorName, task.title),
    body: event.comment ? `${formatExcerpt(event.comment.body)}\n${context}` : context,
  };
}

export function describeInvite({ actorName, projectName, role }) {
  return {
    title: `${actorName} invited you to “${projectName}”`,
    body: `Join the project as ${ROLE_PHRASES[role]}.`,
  };
}
