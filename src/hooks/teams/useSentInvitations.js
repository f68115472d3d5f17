import { compareTexts } from '../../../domain/compareByName';
import { useLiveQuery } from '../data/useLiveQuery';

/** A project's invitations by address. Only its owner can read them; a private project has none. */
export function useSentInvitations(project, isOwner) {
  const canHaveInvitations = isOwner && project.visibility === 'shared';
  const query = { path: 'invitations', where: [['projectId', '==', project.id]] };
  const { rows, error, retry } = useLiveQuery(canHaveInvitations ? query : null);
  const invitations = [...rows].sort((a, b) => compareTexts(a.email, b.email));
  return { invitations, error, retry };
}
