import { Refusal } from '../../domain/errors.js';
import { getRole } from '../../domain/access.js';
import { formatCalendarFile } from '../../domain/integrations/calendarFile.js';
import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { readRow } from '../core/database.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { hashSecret } from '../core/secrets.js';
import { findBySecret, removeIntegration } from '../integrations/records.js';
import { readActiveProjects, readDatedTasks } from '../integrations/taskQueries.js';

async function readPersonalFeedScope({ userId }) {
  return { name: 'My tasks', projects: await readActiveProjects(userId), ownerId: userId };
}

async function readProjectFeedScope(integration) {
  const project = await readRow(`projects/${integration.projectId}`);
  if (!getRole(project, integration.userId)) {
    await removeIntegration(integration);
    throw new Refusal('not-found', 'not_found');
  }
  return { name: project.name, projects: project.archived ? [] : [project] };
}

export async function handleFeedRequest(request, response, { config, params, now }) {
  const { integration } = (await findBySecret('calendar_feed', params.secret)) ?? {};
  if (!integration) throw new Refusal('not-found', 'not_found');
  await enforceRateLimit(`feed:${integration.id}`, { ...ENDPOINT_LIMITS.calendar.rate, now });

  const readScope = integration.projectId ? readProjectFeedScope : readPersonalFeedScope;
  const scope = await readScope(integration);
  const calendarFile = formatCalendarFile({
    name: `${scope.name} · Fourmost`,
    tasks: await readDatedTasks(scope),
    projects: scope.projects,
    appUrl: config.appUrl,
  });

  const etag = `"${hashSecret(calendarFile)}"`;
  response.set('ETag', etag);
  // Express's own check ignores If-None-Match when the client also sends Cache-Control: no-cache.
  if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
  else response.type('text/calendar').send(calendarFile);
}
