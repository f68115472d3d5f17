import { isDeepStrictEqual } from 'node:util';

import { getProjectPlanFields } from '../../domain/plans.js';
import { db } from '../core/database.js';
import { copyIntoMatches } from './copyIntoMatches.js';

export function hasPlanChanged({ before, after }) {
  return !isDeepStrictEqual(getProjectPlanFields(before), getProjectPlanFields(after));
}

export function copyTeamPlan(teamId) {
  const projects = db.collection('projects').where('teamId', '==', teamId);
  return copyIntoMatches(`teams/${teamId}`, projects, (team, project) =>
    project.teamId === teamId && project.ownerId ? getProjectPlanFields(team) : {}
  );
}
