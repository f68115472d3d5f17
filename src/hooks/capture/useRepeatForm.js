import { useState } from 'react';

import { toDay } from '../../../domain/days';
import { getNextOccurrenceFields } from '../../../domain/repeats/nextOccurrence';
import { getRepeatChange } from '../../../domain/repeats/repeatChange';
import { repeatSchema } from '../../../domain/repeats/repeatSchema';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useToday } from '../useToday';

const DEFAULT_RULE = { unit: 'week', interval: 1, from: 'deadline', weekdays: [] };

/** `change` is the payload to save, and `nextDay` previews it. Both are null while it is invalid. */
export function useRepeatForm(task) {
  const { timezone: timeZone } = useProfile();
  const today = useToday();
  const now = useNow();
  const [rule, setRule] = useState({ ...DEFAULT_RULE, ...task.repeat });

  const change = getRepeatChange(task, rule, { today, timeZone });
  const isValid = repeatSchema.safeParse(change.repeat).success;

  function getNextDay() {
    const next = getNextOccurrenceFields({ ...task, ...change }, { completedAt: now, timeZone });
    return next.dueDay ?? toDay(next.deadline, timeZone);
  }

  return {
    rule,
    change: isValid ? change : null,
    nextDay: isValid ? getNextDay() : null,
    updateRule: (fields) => setRule({ ...rule, ...fields }),
  };
}
