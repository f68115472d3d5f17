import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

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
function formatDeadline(task, timeZone) {
  if (task.dueDay) return format(`${task.dueDay}T00:00Z`, 'EEE d MMM', { in: tz('UTC') });
  return format(task.deadline, 'EEE d MMM, HH:mm', { in: tz(timeZone) });
}

export function formatContext(task, project, timeZone) {
  if (task.deadline === null) return project.name;
  return `${project.name} · Due ${formatDeadline(task, timeZone)}`;
}

function formatExcerpt(text) {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = codePoints.length > EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, EXCERPT_LENGTH).join('') + suffix;
}

/** Returns the `title` and `body` for `event`, with times in the recipient's `timeZone`. */
export function describeTaskEvent(event, { task, project, timeZone }) {
  const actorName = project.members[event.actorId]?.displayName ?? 'Someone';
  const formatTitle = TITLE_FORMATTERS[event.isMention ? 'mention' : event.type];
  const context = formatContext(task, project, timeZone);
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
