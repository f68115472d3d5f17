import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { daySchema } from '../../../domain/schemas';
import { Button } from '../ui/Button';
import { DateInput } from '../ui/DateInput';
import { Sheet } from '../ui/Sheet';
import { DayShortcuts } from './DayShortcuts';

/** A `day` of null hides the remove button; undefined, as for several tasks, keeps it. */
export function DayForm({ day, removeLabel, onSubmit, children }) {
  const { t } = useTranslation('task');
  const [draftDay, setDraftDay] = useState(day ?? null);
  return (
    <>
      <DayShortcuts day={draftDay} onSelect={onSubmit} />
      <DateInput label={t('dates.date')} value={draftDay} onChange={setDraftDay} />
      {children}
      <Button
        label={t('common:save')}
        disabled={!daySchema.safeParse(draftDay).success}
        onPress={() => onSubmit(draftDay)}
      />
      {day !== null && (
        <Button
          variant="link"
          label={removeLabel ?? t('dates.removeDate')}
          onPress={() => onSubmit(null)}
        />
      )}
    </>
  );
}

export function DayPicker({ isVisible = true, title, day, onSelect, onClose }) {
  function submitDay(selectedDay) {
    onSelect(selectedDay);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <DayForm day={day} onSubmit={submitDay} />
    </Sheet>
  );
}
