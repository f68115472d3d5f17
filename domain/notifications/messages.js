const DEFAULT_REGION = 'GB';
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
function formatDeadline(task, timeZone, region) {
  const formatInstant = (instant, options) =>
    new Date(instant).toLocaleString(`en-${region ?? DEFAULT_REGION}`, options);
  if (task.dueDay) return formatInstant(task.dueDay, { ...DAY_FORMAT, timeZone: 'UTC' });

  const day = formatInstant(task.deadline, { ...DAY_FORMAT, timeZone });
  const time = formatInstant(task.deadline, { timeStyle: 'short', timeZone });
  return `${day}, ${time}`;
}

export function formatContext(task, project, timeZone, region) {
  if (task.deadline === null) return project.name;
  return `${project.name} · Due ${formatDeadline(task, timeZone, region)}`;
}

function formatExcerpt(text) {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = codePoints.length > EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, EXCERPT_LENGTH).join('') + suffix;
}

/** Returns the `title` and `body` of `event`, for the recipient's `timeZone` and `region`. */
export function describeTaskEvent(event, { task, project, timeZone, region }) {
  const actorName = project.members[event.actorId]?.displayName ?? 'Someone';
  const formatTitle = TITLE_FORMATTERS[event.isMention ? 'mention' : event.type];
  const context = formatContext(task, project, timeZone, region);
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
