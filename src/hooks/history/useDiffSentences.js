import { useTranslation } from 'react-i18next';

import { listChanges } from '../../../domain/history/listChanges';
import { formatDateTimeWithYear, formatDay } from '../../locales/format';
import { useEngine } from '../data/useEngine';
import { useProfile } from '../data/useProfile';
import { useQuadrantName } from '../useQuadrantName';

/** Describes a revision's diff in plain words, one sentence for each change. */
export function useDiffSentences(diff, project) {
  const { t } = useTranslation('history');
  const { timezone } = useProfile();
  const engine = useEngine();

  // Absolute dates, because "Tomorrow" would mislead in an old entry.
  function formatDue(due) {
    if (typeof due === 'string') return formatDay(due, 'withYear');
    return formatDateTimeWithYear(due, timezone);
  }

  const formatters = {
    projectId: (id) => engine.getRow('project', id)?.name ?? t('otherProject'),
    quadrant: useQuadrantName(project),
    ownerId: (id) => project.members[id]?.displayName ?? t('formerMember'),
    status: (status) => t(`common:status.${status}`),
    startDate: formatDue,
    due: formatDue,
  };

  return listChanges(diff).map(({ field, kind, from, to }) => {
    const formatValue = (value) => (value && formatters[field] ? formatters[field](value) : value);
    return t(`changes.${field}.${kind}`, { from: formatValue(from), to: formatValue(to) });
  });
}
