import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDay, toInstant, toTime } from '../../../domain/days';
import { useProfile } from '../../hooks/data/useProfile';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { TimeInput } from '../ui/TimeInput';
import { DayForm } from './DayPicker';

const DEFAULT_TIME = '17:00';

function DeadlineForm({ dueDay, deadline, onSubmit }) {
  const { t } = useTranslation('task');
  const { timezone } = useProfile();
  const isInstant = !dueDay && Boolean(deadline);
  const [hasTime, setHasTime] = useState(isInstant);
  const [time, setTime] = useState(isInstant ? toTime(deadline, timezone) : DEFAULT_TIME);

  function submitDay(day) {
    onSubmit(
      day && hasTime && time ? { deadline: toInstant(day, time, timezone) } : { dueDay: day }
    );
  }

  return (
    <DayForm
      day={isInstant ? toDay(deadline, timezone) : dueDay}
      removeLabel={t('dates.removeDeadline')}
      onSubmit={submitDay}>
      {hasTime && <TimeInput label={t('dates.time')} value={time} onChange={setTime} />}
      <ChipRow>
        <Chip
          icon={hasTime ? 'x' : 'clock'}
          label={t(hasTime ? 'dates.removeTime' : 'dates.addTime')}
          onPress={() => setHasTime(!hasTime)}
        />
      </ChipRow>
    </DayForm>
  );
}

/** Calls `onSelect` with `{ dueDay }` or `{ deadline }`; `{ dueDay: null }` clears the deadline. */
export function DeadlinePicker({ isVisible = true, dueDay, deadline, onSelect, onClose }) {
  const { t } = useTranslation('task');

  function submitFields(fields) {
    onSelect(fields);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('fields.deadline')}>
      <DeadlineForm dueDay={dueDay} deadline={deadline} onSubmit={submitFields} />
    </Sheet>
  );
}
