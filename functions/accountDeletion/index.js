import * as z from 'zod/mini';

import { MINUTE_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { isSuccessorRequired } from '../../domain/teams/membership.js';
import { deleteAuthUser, getVerifiedEmail } from '../auth/authUsers.js';
import { bindServices } from '../core/bindServices.js';
import { db, readRows } from '../core/database.js';
import { createResumableJob } from '../core/resumableJob.js';
import { queryByMember } from '../teams/teamRecords.js';
import { erasePersonalData } from './erasePersonalData.js';
import { leaveGroups } from './leaveGroups.js';

export const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

const successorsByGroupId = z.record(idSchema, idSchema);
const deleteInput = z.object({
  successorIds: z.object({ projects: successorsByGroupId, teams: successorsByGroupId }),
});

async function removeAccountData(record, context) {
  await leaveGroups(record, context);
  await erasePersonalData(record, context);
}

async function purgeAccount(record, context) {
  // The sign-in is deleted after the data, so that the user can retry an interrupted deletion.
  await removeAccountData(record, context);
  await deleteAuthUser(record.userId);
  await db.recursiveDelete(db.doc(`users/${record.userId}`));
  // The second pass covers what the user's other devices wrote during the first.
  await removeAccountData(record, context);
}

const accountDeletion = createResumableJob('accountDeletions', purgeAccount);

async function assertSuccessorsChosen(userId, successorIds) {
  for (const [collectionName, chosenIds] of Object.entries(successorIds)) {
    const groups = await readRows(queryByMember(collectionName, userId));
    const hasSuccessor = ({ id, memberIds }) =>
      chosenIds[id] !== userId && memberIds.includes(chosenIds[id]);
    if (groups.some((group) => isSuccessorRequired(group, userId) && !hasSuccessor(group))) {
      throw new Refusal('failed-precondition', 'successor_required');
    }
  }
}

async function deleteAccount({ successorIds }, context) {
  const { userId, token, now } = context;
  if (now - token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw new Refusal('failed-precondition', 'recent_sign_in_required');
  }
  await assertSuccessorsChosen(userId, successorIds);

  const fields = { userId, successorIds, verifiedEmail: await getVerifiedEmail(userId) };
  const job = await db.runTransaction(async (transaction) =>
    accountDeletion.enqueue(transaction, fields, now)
  );
  await accountDeletion.run(job, context);
}

export function createAccountDeletionFeature(services) {
  return {
    operations: bindServices(services, {
      'account.delete': { input: deleteInput, run: deleteAccount },
    }),
    jobs: {
      resumeAccountDeletions: (now) => accountDeletion.resumeInterrupted({ ...services, now }),
    },
  };
}
