import { addDaysToDay, toDay } from '../../domain/days.js';
import { publishWebinar } from '../../functions/coaching/operator.js';

const DEMO_WEBINARS = [
  {
    id: 'weekly-review',
    title: 'A weekly review in fifteen minutes',
    description: 'Follow a review from start to finish, and bring your own matrix.',
    host: 'Noor Haddad',
    dayOffset: 5,
    durationMinutes: 30,
    joinUrl: 'https://example.com/live/weekly-review',
  },
  {
    id: 'delegating',
    title: 'Delegating without losing track',
    description: 'What to hand over, how to agree a deadline, and when to check in.',
    host: 'Tomas Berg',
    dayOffset: 19,
    durationMinutes: 45,
    joinUrl: 'https://example.com/live/delegating',
  },
  {
    id: 'fewer-crises',
    title: 'Why everything feels urgent',
    description: 'Find the planned work that would have prevented last month’s emergencies.',
    host: 'Noor Haddad',
    dayOffset: -16,
    durationMinutes: 40,
    recordingUrl: 'https://example.com/recordings/fewer-crises',
  },
];

export async function seedDemoWebinars(now) {
  for (const { dayOffset, ...fields } of DEMO_WEBINARS) {
    const startsAt = `${addDaysToDay(toDay(now, 'UTC'), dayOffset)}T15:00:00Z`;
    await publishWebinar({ ...fields, startsAt });
  }
}
