import { canBeAssigned } from '../../domain/access.js';
import { HOUR_MS } from '../../domain/days.js';
import { buildRows } from '../../domain/import/buildRows.js';
import { assertImportSize, createFileRefusal } from '../../domain/import/limits.js';
import { planImport } from '../../domain/import/planImport.js';
import { buildPreview } from '../../domain/import/preview.js';
import { readLines } from '../../domain/import/readers/lines.js';
import { isPro } from '../../domain/plans.js';
import { requireProject } from '../core/access.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { deriveId, ensureProject, locateProject, requireImportTeam } from './importedProjects.js';
import { readFile } from './readFile.js';
import { storeRows } from './storeRows.js';

const MAX_IMPORTS_PER_HOUR = 100;

function limitImportRate({ userId, now }) {
  return enforceRateLimit(`import:${userId}`, {
    limit: MAX_IMPORTS_PER_HOUR,
    windowMs: HOUR_MS,
    now,
  });
}

function readUpload({ base64, readOptions }, { user, now }) {
  return readFile(Buffer.from(base64, 'base64'), { ...readOptions, timeZone: user.timezone, now });
}

/** On a second run, a chosen member may not be in the project that the first run created. */
function omitUnavailableOwners(plannedProject, project, now) {
  const tasks = plannedProject.tasks.map((task) =>
    canBeAssigned(project, task.ownerId, now) ? task : { ...task, ownerId: null }
  );
  return { ...plannedProject, tasks };
}

export async function previewFile(input, caller) {
  const { user, userId, now } = caller;
  const source = await readUpload(input, caller);
  // The team is chosen after the preview, so the plan of the user's own team stands in for it.
  const plan = planImport(source, { fileName: input.fileName, canLink: isPro(user, now) });
  const importId = deriveId(userId, input.base64);
  const locations = await Promise.all(
    plan.projects.map(({ key }) => locateProject({ importId, projectKey: key, userId }))
  );
  const isRepeated = locations.some(({ existing }) => existing);
  return { ...buildPreview(source, plan), importId, isRepeated };
}

export async function importFile(input, caller) {
  const { fileName, teamId, priorities, people } = input;
  const { user, userId, now } = caller;
  const memberIds = people.flatMap(({ memberId }) => memberId ?? []);
  const team = await requireImportTeam({ teamId, memberIds }, caller);
  await limitImportRate(caller);

  const source = await readUpload(input, caller);
  if (source.ambiguousDate && !input.readOptions.dateOrder) {
    throw createFileRefusal('ambiguous_date', source.ambiguousDate);
  }
  const plan = planImport(source, { fileName, priorities, people, canLink: isPro(team, now) });
  const importId = deriveId(userId, input.base64);

  const projects = [];
  for (const plannedProject of plan.projects) {
    const { project, isNew } = await ensureProject(plannedProject, { importId, teamId }, caller);
    const context = { project, user, importId, idPrefix: project.id, now };
    const rows = buildRows(omitUnavailableOwners(plannedProject, project, now), context);
    await storeRows(rows, { projectId: project.id, isNew }, caller);
    projects.push({ id: project.id, name: project.name, taskCount: rows.length });
  }
  return { projects };
}

export async function importLines({ projectId, pasteId, text, quadrant }, caller) {
  const { user, userId, now } = caller;
  const project = await requireProject(projectId, caller, { role: 'editor' });
  assertImportSize(Buffer.byteLength(text));
  await limitImportRate(caller);

  const plan = planImport(readLines(text), { priorities: [{ name: '', quadrant }] });
  const idPrefix = deriveId(userId, projectId, pasteId, text);
  const rows = buildRows(plan.projects[0], { project, user, importId: pasteId, idPrefix, now });
  await storeRows(rows, { projectId, isNew: false }, caller);
  return { taskIds: rows.map(({ task }) => task.id) };
}
