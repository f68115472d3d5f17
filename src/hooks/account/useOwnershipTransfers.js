import { useCallback, useState } from 'react';

import { isSuccessorRequired, listMembersByRole } from '../../../domain/teams/membership';
import { useAccount } from '../data/useAccount';
import { useRows } from '../data/useRows';

/** The shared projects and teams that need a new owner before the user's account is deleted. */
export function useOwnershipTransfers() {
  const { userId } = useAccount();
  const [selectedIds, setSelectedIds] = useState({});
  const needsSuccessor = useCallback((group) => isSuccessorRequired(group, userId), [userId]);

  function toTransfer(kind, group) {
    const key = `${kind}/${group.id}`;
    const candidates = listMembersByRole(group).filter(({ id }) => id !== userId);
    const successorId = candidates.find(({ id }) => id === selectedIds[key])?.id;
    return { key, kind, id: group.id, name: group.name, candidates, successorId };
  }

  const teams = useRows('team', needsSuccessor).map((team) => toTransfer('teams', team));
  const projects = useRows('project', needsSuccessor).map((project) =>
    toTransfer('projects', project)
  );
  const transfers = [...teams, ...projects];
  const toIdMap = (list) =>
    Object.fromEntries(list.map(({ id, successorId }) => [id, successorId]));

  return {
    transfers,
    isComplete: transfers.every(({ successorId }) => successorId),
    successorIds: { teams: toIdMap(teams), projects: toIdMap(projects) },
    selectSuccessor: (key, successorId) => setSelectedIds({ ...selectedIds, [key]: successorId }),
  };
}
