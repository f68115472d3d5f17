import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import { compareByName } from '../../../domain/compareByName';
import { isPro } from '../../../domain/plans';
import { getPeriod } from '../../../domain/reports/periods';
import { isLive } from '../../../domain/tasks/states';
import { useReportStore } from '../../store/reportStore';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useRows } from '../data/useRows';
import { useToday } from '../useToday';

const compareProjects = (a, b) => Number(a.archived) - Number(b.archived) || compareByName(a, b);

const parseOffset = (param) => (/^-\d{1,4}$/.test(param) ? Number(param) : 0);

/**
 * The period and the projects on display. `offset` counts periods from the current one, and is a
 * route parameter so that a reload keeps it.
 */
export function useReportSelection() {
  const { unit, projectId, setUnit, setProjectId } = useReportStore();
  const navigation = useNavigation();
  const offset = parseOffset(useRoute().params?.offset);
  const setOffset = (nextOffset) => navigation.setParams({ offset: nextOffset || undefined });
  const { timezone, weekStart } = useProfile();
  const today = useToday();
  const now = useNow();

  const allProjects = useRows('project', isLive, compareProjects);
  const project = allProjects.find(({ id }) => id === projectId);
  const projects = useMemo(() => (project ? [project] : allProjects), [project, allProjects]);
  const proProjects = projects.filter((candidate) => isPro(candidate, now));
  const period = getPeriod({ unit, day: today, timeZone: timezone, weekStart }, offset);

  function selectUnit(nextUnit) {
    setUnit(nextUnit);
    setOffset(0);
  }

  return {
    input: { unit, day: period.firstDay, projectId: project?.id ?? null },
    period,
    offset,
    allProjects,
    project,
    projects,
    proProjects,
    freeProjectCount: projects.length - proProjects.length,
    selectUnit,
    selectOffset: setOffset,
    selectProject: setProjectId,
  };
}
