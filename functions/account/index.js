import { onRowUpdated } from '../core/triggers.js';
import { copyProfile } from './copyProfile.js';
import { copyTeamPlan, hasPlanChanged } from './copyTeamPlan.js';
import { openAccount } from './openAccount.js';

export function createAccountFeature() {
  return {
    operations: { 'account.open': openAccount },
    functions: {
      onUserUpdated: onRowUpdated('users/{userId}', copyProfile),
      onTeamUpdated: onRowUpdated('teams/{teamId}', async (update) => {
        if (hasPlanChanged(update)) await copyTeamPlan(update.after.id);
      }),
    },
  };
}
