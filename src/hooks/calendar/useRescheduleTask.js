import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getRescheduleFields } from '../../../domain/calendar/calendarDays';
import { getDueDay } from '../../../domain/tasks/deadlines';
import { formatDay } from '../../locales/format';
import { useProfile } from '../data/useProfile';
import { useTaskActions } from '../data/useTaskActions';

/** Returns `rescheduleTask(task, day)`, which moves the deadline and offers Undo. */
export function useRescheduleTask() {
  const { t } = useTranslation('calendar');
  const { timezone } = useProfile();
  const { updateTasksWithUndo } = useTaskActions();
  return useCallback(
    (task, day) => {
      if (getDueDay(task, timezone) === day) return;
      const fields = getRescheduleFields(task, day, timezone);
      updateTasksWithUndo([{ id: task.id, fields }], t('moved', { day: formatDay(day, 'medium') }));
    },
    [t, timezone, updateTasksWithUndo]
  );
}
