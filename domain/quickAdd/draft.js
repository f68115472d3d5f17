import { DEFAULT_QUADRANT } from '../tasks/quadrants.js';
import { listNameCompletions } from './names.js';
import { listAssignableMembers, parseQuickAdd } from './parseQuickAdd.js';

const MAX_COMPLETION_COUNT = 4;

/**
 * Returns what the quick-add form would create. The typed `text` overrides `choices`, which holds
 * the values from pickers and from the screen that opened the form. `project` is undefined for
 * the Inbox, which is not among `context.projects`.
 */
export function resolveDraft({ text, choices, ignoredKeys }, context) {
  const { projects, now } = context;
  const findProject = (projectId) => projects.find(({ id }) => id === projectId);
  const listMembers = (project) => (project ? listAssignableMembers(project, now) : []);

  const parsed = parseQuickAdd(text, {
    ...context,
    members: listMembers(findProject(choices.projectId)),
    defaultDay: choices.dueDay,
    ignoredKeys,
  });
  const project = findProject(parsed.projectId ?? choices.projectId);
  const members = listMembers(project).map(({ id, displayName }) => ({ id, name: displayName }));
  const hasTypedDate = parsed.tokens.some(({ kind }) => kind === 'date');
  const isScheduleTyped = hasTypedDate || (parsed.repeat && !choices.deadline);
  const { dueDay = null, deadline = null } = isScheduleTyped ? parsed : choices;

  return {
    ...parsed,
    project,
    dueDay,
    deadline,
    quadrant: parsed.quadrant ?? choices.quadrant ?? DEFAULT_QUADRANT,
    ownerId: parsed.ownerId ?? members.find(({ id }) => id === choices.ownerId)?.id ?? null,
    completions: [
      ...listNameCompletions(text, '@', members),
      ...listNameCompletions(text, '+', projects),
    ]
      .filter(({ id }) => id !== parsed.ownerId && id !== parsed.projectId)
      .slice(0, MAX_COMPLETION_COUNT),
  };
}
