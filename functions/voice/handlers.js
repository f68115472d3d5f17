import { toReader } from '../../domain/dateFormats.js';
import { getDayEnd, toDay } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { describeAddedTask, describeDueTasks } from '../../domain/integrations/speech.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createSecret } from '../core/secrets.js';
import { getBearerToken } from '../integrations/endpoint.js';
import { quickAddTask } from '../integrations/quickAddTask.js';
import { findBySecret } from '../integrations/records.js';
import { readActiveProjects, readDatedTasks } from '../integrations/taskQueries.js';

async function requireUser(request, now) {
  const { user } = (await findBySecret('voice', getBearerToken(request))) ?? {};
  if (!user) throw new Refusal('unauthenticated', 'invalid_credentials');
  await enforceRateLimit(`voice:${user.id}`, { ...ENDPOINT_LIMITS.voice.rate, now });
  return user;
}

/** The body is plain text, or JSON or a form with a `text` field. */
function requireText({ body }) {
  const text = typeof body === 'string' ? body : body?.text;
  if (typeof text !== 'string' || !text.trim())
    throw new Refusal('invalid-argument', 'missing_text');
  return text;
}

export async function handleAddRequest(request, response, { now }) {
  const user = await requireUser(request, now);
  const text = requireText(request);
  const projects = await readActiveProjects(user.id);
  const { task, project } = await quickAddTask(text, {
    user,
    projects,
    requestId: createSecret(),
    now,
  });
  const sentence = describeAddedTask(task, project, { now, ...toReader(user) });
  response.type('text/plain').send(sentence);
}

export async function handleDueRequest(request, response, { now }) {
  const user = await requireUser(request, now);
  const scope = { projects: await readActiveProjects(user.id), ownerId: user.id };
  const tasks = await readDatedTasks(scope, getDayEnd(toDay(now, user.timezone), user.timezone));
  response.type('text/plain').send(describeDueTasks(tasks, { now, ...toReader(user) }));
}
