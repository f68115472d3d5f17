import * as z from 'zod/mini';

import { idSchema, nameSchema } from '../../domain/schemas.js';
import { INVITATION_ROLES } from '../../domain/teams/invitations.js';
import { bindServices } from '../core/bindServices.js';
import { changeRole, removeMember, transferOwnership } from './members.js';
import { deleteProject, projectDeletion } from './projectDeletion.js';
import { taskUnassignment } from './taskUnassignment.js';
import { setVisibility } from './visibility.js';

const projectInput = z.object({ projectId: idSchema });
const memberInput = z.extend(projectInput, { memberId: idSchema });

export function createProjectsFeature(services) {
  return {
    operations: bindServices(services, {
      'projects.setVisibility': {
        input: z.extend(projectInput, { visibility: z.enum(['private', 'shared']) }),
        run: setVisibility,
      },
      'projects.changeRole': {
        input: z.extend(memberInput, { role: z.enum(INVITATION_ROLES) }),
        run: changeRole,
      },
      'projects.removeMember': { input: memberInput, run: removeMember },
      'projects.transferOwnership': { input: memberInput, run: transferOwnership },
      'projects.delete': {
        input: z.extend(projectInput, { name: nameSchema }),
        run: deleteProject,
      },
    }),
    jobs: {
      resumeTaskUnassignments: (now) => taskUnassignment.resumeInterrupted({ now }),
      resumeProjectDeletions: (now) => projectDeletion.resumeInterrupted({ ...services, now }),
    },
  };
}
