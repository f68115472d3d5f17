import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpan, getSpanFields, shiftSpan } from '../../../domain/gantt/spans';
import { describeSpan } from '../../locales/describeSpan';
import { useTaskActions } from '../data/useTaskActions';

/** Returns `shiftTask(task, part, dayCount)`, which moves or resizes a bar with Undo. */
export function useShiftTask(timeZone) {
  const { t } = useTranslation('gantt');
  const { updateTasksWithUndo } = useTaskActions();
  return useCallback(
    (task, part, dayCount) => {
      const span = shiftSpan(getSpan(task, timeZone), part, dayCount);
      const fields = getSpanFields(task, span, timeZone);
      if (Object.keys(fields).length === 0) return;
      updateTasksWithUndo(
        [{ id: task.id, fields }],
        t('rescheduled', { dates: describeSpan(span) })
      );
    },
    [t, timeZone, updateTasksWithUndo]
  );
}
