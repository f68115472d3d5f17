import * as z from 'zod/mini';

import { emailSchema } from '../../domain/credentials.js';
import { RETENTION_MS } from '../../domain/limits.js';
import { idSchema, nameSchema } from '../../domain/schemas.js';
import { INVITATION_ROLES, MAX_INVITATION_BATCH_SIZE } from '../../domain/teams/invitations.js';
import { countSeats } from '../../domain/teams/seats.js';
import { bindServices } from '../core/bindServices.js';
import { db, readRows, stampFields } from '../core/database.js';
import { purgeMatches } from '../core/deleteMatches.js';
import { linkTokenInput } from '../core/linkTokenInput.js';
import {
  acceptInvitation,
  declineInvitation,
  describeInvitation,
  listReceivedInvitations,
} from './answerInvitation.js';
import { queryInvitations } from './invitationRecords.js';
import { removeTeamMember, teamDeparture } from './removeTeamMember.js';
import { revokeInvitation, sendInvitations } from './sendInvitations.js';
import { requireTeam } from './teamRecords.js';

const teamInput = z.object({ teamId: idSchema });
const projectInput = z.object({ projectId: idSchema });

const sendInput = z.extend(projectInput, {
  emails: z.array(emailSchema).check(z.minLength(1), z.maxLength(MAX_INVITATION_BATCH_SIZE)),
  role: z.enum(INVITATION_ROLES),
});

async function renameTeam({ teamId, name }, context) {
  await requireTeam(teamId, context, { role: 'owner' });
  await db.doc(`teams/${teamId}`).update(stampFields({ name }));
}

async function countTeamSeats({ teamId }, context) {
  const team = await requireTeam(teamId, context);
  const invitations = await readRows(queryInvitations('teamId', teamId));
  return { invitedCount: countSeats({ team, invitations }, context.now) - team.memberIds.length };
}

// An expired invitation stays for a while, so that the project's owner can resend it.
function purgeInvitations(now) {
  return purgeMatches(db.collection('invitations').where('expiresAt', '<', now - RETENTION_MS));
}

export function createTeamsFeature(services) {
  return {
    operations: bindServices(services, {
      'teams.rename': { input: z.extend(teamInput, { name: nameSchema }), run: renameTeam },
      'teams.countSeats': { input: teamInput, run: countTeamSeats },
      'teams.removeMember': {
        input: z.extend(teamInput, { memberId: idSchema }),
        run: removeTeamMember,
      },
      'invitations.send': { input: sendInput, run: sendInvitations },
      'invitations.revoke': {
        input: z.extend(projectInput, { email: emailSchema }),
        run: revokeInvitation,
      },
      'invitations.listReceived': { input: z.object({}), run: listReceivedInvitations },
      'invitations.accept': {
        input: z.union([linkTokenInput, projectInput]),
        run: acceptInvitation,
      },
      'invitations.decline': { input: projectInput, run: declineInvitation },
      'invitations.describeLink': {
        isPublic: true,
        input: linkTokenInput,
        run: describeInvitation,
      },
      'invitations.declineLink': { isPublic: true, input: linkTokenInput, run: declineInvitation },
    }),
    jobs: {
      purgeInvitations,
      resumeTeamDepartures: (now) => teamDeparture.resumeInterrupted({ now }),
    },
  };
}
