import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { UNASSIGNED_ID } from '../../../domain/reports/metrics';
import { isTeamProject } from '../../../domain/reports/people';
import { useAccount } from '../data/useAccount';

/** Returns `getMember(memberId)`: { displayName, label, hasPage } for a member of `projects`. */
export function useMemberLookup(projects) {
  const { t } = useTranslation('reports');
  const { userId } = useAccount();

  return useMemo(() => {
    const members = Object.assign({}, ...projects.map((project) => project.members));
    const teammateIds = new Set(
      projects.filter(isTeamProject).flatMap(({ memberIds }) => memberIds)
    );
    const specialLabels = { [userId]: t('you'), [UNASSIGNED_ID]: t('noOwner') };

    return (memberId) => {
      const displayName = members[memberId]?.displayName;
      const label = specialLabels[memberId] ?? displayName ?? t('formerMember');
      return { displayName, label, hasPage: teammateIds.has(memberId) };
    };
  }, [projects, userId, t]);
}
