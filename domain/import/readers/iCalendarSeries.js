import { toDay } from '../../days.js';
import { getNextOccurrenceFields } from '../../repeats/nextOccurrence.js';

/**
 * Advances a repeating item past the occurrences that have their own VTODO, such as finished ones.
 * `entries` are the `{ item, occurrence }` of one UID; `occurrence` is the RECURRENCE-ID.
 */
export function skipOverriddenOccurrences(entries, context) {
  const series = entries.find(({ item, occurrence }) => item.repeat && !occurrence)?.item;
  if (!series || !(series.dueDay || series.deadline)) return;

  const timeZone = series.repeat.timeZone ?? context.timeZone;
  const getLocalDay = ({ day, instant }) => (instant ? toDay(instant, timeZone) : day);
  const overriddenDays = new Set(
    entries.flatMap(({ occurrence }) => occurrence ?? []).map(getLocalDay)
  );
  const getFirstDay = () => series.startDate ?? series.dueDay ?? toDay(series.deadline, timeZone);

  while (overriddenDays.delete(getFirstDay())) {
    // A `completedAt` before every deadline skips no occurrence.
    Object.assign(series, getNextOccurrenceFields(series, { completedAt: 0, timeZone }));
  }
}
