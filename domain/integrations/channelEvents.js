import { isGenerated } from '../notifications/events.js';
import { isLive } from '../tasks/states.js';
import { getTaskUrl } from './taskLinks.js';

const MAX_DESCRIBED_EVENT_COUNT = 15;

function getEventType(before, after) {
  if (!before) return 'added';
  if (before.status !== 'done' && after.status === 'done') return 'completed';
  if (before.status === 'done' && after.status !== 'done') return 'reopened';
  if (after.ownerId && after.ownerId !== before.ownerId) return 'assigned';
  return null;
}

/** The event that a task write posts to the project's channel, or null. */
export function getChannelEvent(before, after) {
  const type = isLive(after) && !isGenerated(before, after) && getEventType(before, after);
  if (!type) return null;
  const { id: taskId, title, updatedBy: actorId, ownerId } = after;
  return { type, taskId, title, actorId, ownerId };
}

function describeEvent({ type, taskId, title, actorId, ownerId }, { project, appUrl }) {
  const getName = (userId) => project.members[userId]?.displayName ?? 'Someone';
  const line = [
    { text: `${getName(actorId)} ${type} ` },
    { text: title, url: getTaskUrl(appUrl, taskId) },
  ];
  if (type === 'assigned') line.push({ text: ` to ${getName(ownerId)}` });
  if (type === 'added' && ownerId && ownerId !== actorId) {
    line.push({ text: ` for ${getName(ownerId)}` });
  }
  return line;
}

/** One chat message for a project's `events`, oldest first. */
export function describeChannelEvents(events, { project, appUrl }) {
  const described = events.slice(0, MAX_DESCRIBED_EVENT_COUNT);
  const omittedCount = events.length - described.length;
  return [
    [{ text: project.name, url: `${appUrl}/projects/${project.id}` }],
    ...described.map((event) => describeEvent(event, { project, appUrl })),
    ...(omittedCount > 0 ? [[{ text: `…and ${omittedCount} more` }]] : []),
  ];
}

export function describeWebhookConnected(project) {
  return [[{ text: `Fourmost will post updates from “${project.name}” in this channel.` }]];
}
