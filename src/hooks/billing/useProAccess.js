import { hasProLapsed } from '../../../domain/billing/subscriptions';
import { isPro } from '../../../domain/plans';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useRow } from '../data/useRow';
import { useHasPersonalPro } from './useHasPersonalPro';

/**
 * The plan that applies to a project's features, or to personal features without `projectId`.
 * `otherOwnerName` is set when that plan is another user's, so this user's purchase cannot change it.
 */
export function useProAccess(projectId) {
  const now = useNow();
  const profile = useProfile();
  const project = useRow('project', projectId);
  const team = useRow('team', project?.teamId);
  const hasPersonalPro = useHasPersonalPro();
  const isOwnedByOther = team !== undefined && team.ownerId !== profile.id;

  return {
    project,
    hasPro: projectId ? isPro(project, now) : hasPersonalPro,
    hasLapsed: hasProLapsed(project ?? profile, now),
    otherOwnerName: isOwnedByOther ? team.members[team.ownerId].displayName : null,
  };
}
