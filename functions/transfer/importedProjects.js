import { Refusal } from '../../domain/errors.js';
import { listAvailableMembers } from '../../domain/import/choices.js';
import { buildProject, buildProjectMember } from '../../domain/projects.js';
import { upsertMember } from '../../domain/teams/membership.js';
import { db, readRow, stampFields } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';
import { requireTeam } from '../teams/teamRecords.js';

const ID_LENGTH = 32;

export function deriveId(...parts) {
  return hashSecret(JSON.stringify(parts)).slice(0, ID_LENGTH);
}

/**
 * Returns `{ id, existing }` for one project of an import. Each run derives the same id, except
 * that an id whose project was deleted or handed over gives way to the next one.
 */
export async function locateProject({ importId, projectKey, userId }, transaction) {
  for (let generation = 0; ; generation += 1) {
    const id = deriveId(importId, projectKey, generation);
    const [existing, retiredId] = await Promise.all([
      readRow(`projects/${id}`, transaction),
      readRow(`retiredIds/${id}`, transaction),
    ]);
    if (existing ? existing.ownerId === userId : !retiredId) return { id, existing };
  }
}

/** Returns the team, if the caller and all of `memberIds` are members within its plan's limit. */
export async function requireImportTeam({ teamId, memberIds }, { userId, now }, transaction) {
  const team = await requireTeam(teamId, { userId }, { transaction });

  const availableIds = listAvailableMembers(team, now).map(({ id }) => id);
  if (!availableIds.includes(userId)) throw new Refusal('failed-precondition', 'over_member_limit');
  if (!memberIds.every((id) => availableIds.includes(id))) {
    throw new Refusal('failed-precondition', 'assignee_unavailable');
  }
  return team;
}

/** Creates the project unless an earlier run did. Teammates who get tasks become its editors. */
export function ensureProject(plannedProject, { importId, teamId }, caller) {
  const { user, userId, now } = caller;
  const { key: projectKey, name, quadrantNames, archived = false, tasks } = plannedProject;
  const ownerIds = new Set(tasks.map((task) => task.ownerId));
  const memberIds = [...ownerIds].filter((id) => id && id !== userId);

  return db.runTransaction(async (transaction) => {
    const { id, existing } = await locateProject({ importId, projectKey, userId }, transaction);
    if (existing) return { project: existing, isNew: false };

    const team = await requireImportTeam({ teamId, memberIds }, caller, transaction);
    const editors = await Promise.all(
      memberIds.map((memberId) => readRow(`users/${memberId}`, transaction))
    );
    const visibility = editors.length > 0 ? 'shared' : 'private';
    const project = editors.reduce(
      (group, editor) => upsertMember(group, editor.id, buildProjectMember(editor, 'editor')),
      {
        ...buildProject({ id, name, quadrantNames, visibility }, { owner: user, team, now }),
        archived,
      }
    );
    transaction.create(db.doc(`projects/${id}`), stampFields(project));
    return { project, isNew: true };
  });
}
