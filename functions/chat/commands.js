import { toReader } from '../../domain/dateFormats.js';
import { Refusal } from '../../domain/errors.js';
import * as messages from '../../domain/integrations/chatMessages.js';
import {
  isVisibleToBot,
  matchTasksByTitle,
  parseCommand,
} from '../../domain/integrations/chatRules.js';
import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { isOpen } from '../../domain/tasks/states.js';
import { applyServerChange } from '../core/changes.js';
import { readRow } from '../core/database.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createSecret } from '../core/secrets.js';
import { quickAddTask } from '../integrations/quickAddTask.js';
import {
  readActiveProjects,
  readAllOpenTasks,
  readMostUrgentTasks,
} from '../integrations/taskQueries.js';
import { getLinkReference, redeemLinkCode, requireLink } from './links.js';

const MAX_LISTED_TASK_COUNT = 10;

/** Adds the sender's `user`, `link`, `allProjects`, and the `projects` that a reply may show. */
async function createContext(command) {
  const { link, user } = await requireLink(command);
  const allProjects = await readActiveProjects(user.id);
  const projects = allProjects.filter((project) => isVisibleToBot(project, { ...command, link }));
  return { ...command, link, user, reader: toReader(user), allProjects, projects };
}

/** Stores the order of a numbered reply, which "done 2" refers to. */
function saveListedTasks(tasks, { user, bot }) {
  return getLinkReference(user.id, bot.id).update({ listedTaskIds: tasks.map(({ id }) => id) });
}

async function addTask(text, context) {
  const { user, bot, requestId, allProjects, now } = context;
  const { task, project } = await quickAddTask(text, {
    user,
    projects: allProjects,
    requestId: `${bot.id}:${requestId || createSecret()}`,
    now,
  });
  if (!isVisibleToBot(project, context)) return messages.describeAddedPrivately();
  return messages.describeAdded(task, { ...context, projects: [project, ...context.projects] });
}

async function listTasks(context) {
  const scope = { projects: context.projects, ownerId: context.user.id };
  const tasks = await readMostUrgentTasks(scope, MAX_LISTED_TASK_COUNT);
  await saveListedTasks(tasks, context);
  const isPartial = context.projects.length < context.allProjects.length;
  return messages.describeList(tasks, { ...context, isPartial });
}

async function findListedTasks(number, { link, projects }) {
  const taskId = link.listedTaskIds[number - 1];
  const task = taskId && (await readRow(`tasks/${taskId}`));
  return task && isOpen(task) && projects.some(({ id }) => id === task.projectId) ? [task] : [];
}

async function findTasks(query, context) {
  if (/^\d{1,2}$/.test(query)) return findListedTasks(Number(query), context);
  const scope = { projects: context.projects, ownerId: context.user.id };
  return matchTasksByTitle(await readAllOpenTasks(scope), query);
}

async function completeTask(query, context) {
  const tasks = (await findTasks(query, context)).slice(0, MAX_LISTED_TASK_COUNT);
  if (tasks.length === 0) return messages.describeNoMatch(context);
  if (tasks.length > 1) {
    await saveListedTasks(tasks, context);
    return messages.describeAmbiguousMatch(tasks, context);
  }
  await applyServerChange(
    { entity: 'task', entityId: tasks[0].id, kind: 'update', payload: { status: 'done' } },
    { userId: context.user.id, now: context.now }
  );
  return messages.describeCompleted(tasks[0], context);
}

async function dispatchCommand(command) {
  const { bot, senderId, text, now } = command;
  await enforceRateLimit(`chat:${bot.id}:${senderId}`, { ...ENDPOINT_LIMITS.chat.rate, now });
  if (!senderId) return messages.describeHelp(command);

  const { verb, argument } = parseCommand(text);
  switch (verb) {
    case 'add':
      return addTask(argument, await createContext(command));
    case 'list':
      return listTasks(await createContext(command));
    case 'done':
      return completeTask(argument, await createContext(command));
    case 'link':
      await redeemLinkCode(argument.toLowerCase(), command);
      return messages.describeLinked(command);
    default:
      return messages.describeHelp(command);
  }
}

/** Runs a verified command. Refusals become replies, as chat services hide an error's body. */
export async function runCommand(command) {
  try {
    return await dispatchCommand(command);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return messages.describeRefusal(error.reason);
  }
}
