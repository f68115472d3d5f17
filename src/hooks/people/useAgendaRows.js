import { useCallback, useMemo, useState } from 'react';

import { compareByDeadline } from '../../../domain/filters/sorts';
import { buildAgenda } from '../../../domain/reports/people';
import { getPeriod } from '../../../domain/reports/periods';
import { isLive } from '../../../domain/tasks/states';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useRows } from '../data/useRows';
import { useToday } from '../useToday';

const COLLAPSED_TASK_COUNT = 5;

function listSectionRows(section, tasks, isExpanded) {
  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);
  const taskCount = tasks.length;
  return [
    { type: 'heading', key: section, section, taskCount },
    ...visibleTasks.map((task) => ({ type: 'task', key: `${section}/${task.id}`, task })),
    ...(visibleTasks.length < taskCount
      ? [{ type: 'expander', key: `${section}:expander`, section, taskCount }]
      : []),
  ];
}

/** The one-to-one agenda for `personId` in `projectIds`, flattened into list rows. */
export function useAgendaRows(personId, projectIds) {
  const { id: viewerId, timezone, weekStart } = useProfile();
  const now = useNow();
  const today = useToday();
  const [expandedSections, setExpandedSections] = useState([]);

  const isRelevant = useCallback(
    (task) =>
      isLive(task) &&
      projectIds.has(task.projectId) &&
      [personId, viewerId].includes(task.ownerId ?? task.completedBy),
    [personId, viewerId, projectIds]
  );
  const tasks = useRows('task', isRelevant, compareByDeadline);

  const rows = useMemo(() => {
    const week = getPeriod({ unit: 'week', day: today, timeZone: timezone, weekStart });
    const agenda = buildAgenda(tasks, { personId, viewerId, week, now });
    return Object.entries(agenda).flatMap(([section, sectionTasks]) =>
      listSectionRows(section, sectionTasks, expandedSections.includes(section))
    );
  }, [tasks, personId, viewerId, today, timezone, weekStart, now, expandedSections]);

  return { rows, expandSection: (section) => setExpandedSections([...expandedSections, section]) };
}
