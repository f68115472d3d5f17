import { useReceivedInvitations } from '../../hooks/teams/useReceivedInvitations';
import { InvitationCard } from './InvitationCard';

/** A card for each open invitation. Renders nothing while loading or offline. */
export function ReceivedInvitations() {
  const { data: invitations = [] } = useReceivedInvitations();
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.projectId} invitation={invitation} />
  ));
}
