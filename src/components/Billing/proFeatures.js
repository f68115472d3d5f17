import { PLAN_LIMITS } from '../../../domain/limits';
import { formatFileSize } from '../../locales/format';

export const PRO_FEATURE_ICONS = {
  gantt: 'align-left',
  history: 'rotate-ccw',
  reports: 'trending-up',
  clientLinks: 'link',
  members: 'users',
  storage: 'hard-drive',
  desktop: 'monitor',
  coaching: 'compass',
};

/** Interpolation values for the strings that quote a plan's limits. */
export function getLimitValues() {
  return {
    freeMembers: PLAN_LIMITS.free.memberCount,
    proMembers: PLAN_LIMITS.pro.memberCount,
    freeStorage: formatFileSize(PLAN_LIMITS.free.storageBytes),
    proStorage: formatFileSize(PLAN_LIMITS.pro.storageBytes),
  };
}
