import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueDay } from '../../../domain/tasks/deadlines';
import { useProfile } from '../../hooks/data/useProfile';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../locales/format';
import { DayPicker } from '../Pickers/DayPicker';
import { Chip } from '../ui/Chip';

export function StartDateChip({ task, canEdit }) {
  const { t } = useTranslation('task');
  const { timezone } = useProfile();
  const today = useToday();
  const { updateTask } = useTaskActions();
  const [isPicking, setIsPicking] = useState(false);
  const { startDate } = task;
  if (!startDate && !canEdit) return null;

  function getChipProps() {
    if (!startDate) return { label: t('fields.startDate') };
    const day = formatRelativeDay(startDate, today);
    const dueDay = getDueDay(task, timezone);
    return dueDay && startDate > dueDay
      ? { label: t('dates.startsAfterDeadline', { day }), tone: 'warning' }
      : { label: t('dates.starts', { day }), tone: 'primary' };
  }

  return (
    <>
      <Chip
        icon="play"
        onPress={canEdit ? () => setIsPicking(true) : undefined}
        {...getChipProps()}
      />
      <DayPicker
        isVisible={isPicking}
        title={t('fields.startDate')}
        day={startDate}
        onSelect={(day) => updateTask(task.id, { startDate: day })}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
