import { useState } from 'react';

import { findMemberId, listAvailableMembers } from '../../../domain/import/choices';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useTeams } from '../teams/useTeams';

/** The team, each priority's quadrant and each person's member: the user's choice, or a default. */
export function useImportChoices(preview) {
  const now = useNow();
  const teams = useTeams();
  const profile = useProfile();
  const [teamId, setTeamId] = useState(profile.teamId);
  const [quadrants, setQuadrants] = useState(new Map());
  const [memberIds, setMemberIds] = useState(new Map());

  const team = teams.find(({ id }) => id === teamId);
  const members = team ? listAvailableMembers(team, now) : [];

  return {
    teams,
    teamId,
    members,
    priorities: preview.priorities.map((priority) => ({
      ...priority,
      quadrant: quadrants.get(priority.name) ?? priority.quadrant,
    })),
    people: preview.people.map((person) => ({
      ...person,
      memberId: memberIds.has(person.name)
        ? memberIds.get(person.name)
        : findMemberId(person, members),
    })),
    setQuadrant: (name, quadrant) => setQuadrants(new Map(quadrants).set(name, quadrant)),
    setMemberId: (name, memberId) => setMemberIds(new Map(memberIds).set(name, memberId)),
    selectTeam(id) {
      setTeamId(id);
      setMemberIds(new Map());
    },
  };
}
