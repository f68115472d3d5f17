import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../../domain/days';
import { formatDay } from '../../locales/format';
import { useQuadrantName } from '../useQuadrantName';
import { useToday } from '../useToday';

/** Returns `describeAction(action)`: its button's `label`, and its `result` for the summary. */
export function useReviewActionText(project) {
  const { t } = useTranslation('coaching');
  const getQuadrantName = useQuadrantName(project);
  const today = useToday();

  function describeDay(day) {
    const dayCount = countDaysBetween(today, day);
    if (dayCount === 0) return t('review.today');
    return dayCount === 1 ? t('review.tomorrow') : formatDay(day, 'medium');
  }

  return ({ type, fields }) => {
    const values = {
      day: fields.dueDay && describeDay(fields.dueDay),
      quadrant: fields.quadrant && getQuadrantName(fields.quadrant),
      name: project?.members[fields.ownerId]?.displayName,
    };
    return {
      label: t(`review.actions.${type}`, values),
      result: t(`review.results.${type}`, values),
    };
  };
}
