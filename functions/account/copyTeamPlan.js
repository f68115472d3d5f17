import { isDeepStrictEqual } from 'node:util';

import { getProjectPlanFields } from '../../domain/plans.js';
import { db, readRow, readRows, stamp } from '../core/database.js';

export function hasPlanChanged({ before, after }) {
  return !isDeepStrictEqual(getProjectPlanFields(before), getProjectPlanFields(after));
}

/** Copies a team's current plan into its projects. Safe to run twice, and in any order. */
export function copyTeamPlan(teamId) {
  return db.runTransaction(async (transaction) => {
    const team = await readRow(`teams/${teamId}`, transaction);
    if (!team) return;
    const planFields = getProjectPlanFields(team);
    const query = db.collection('projects').where('teamId', '==', teamId);
    for (const project of await readRows(query, transaction)) {
      if (isDeepStrictEqual(project, { ...project, ...planFields })) continue;
      transaction.update(db.doc(`projects/${project.id}`), stamp(planFields));
    }
  });
}
