import { getReadOnlyReason, getRole } from '../../../domain/access';
import { isPro } from '../../../domain/plans';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useRow } from './useRow';

export function useProjectAccess(projectId) {
  const { userId, isClient } = useAccount();
  const project = useRow('project', projectId);
  const now = useNow();
  const role = isClient ? 'client' : getRole(project, userId);
  const readOnlyReason = isClient ? 'read_only' : getReadOnlyReason(project, userId, now);

  return {
    project,
    role,
    readOnlyReason,
    canEdit: readOnlyReason === null,
    isOwner: role === 'owner',
    isPro: isPro(project, now),
  };
}
