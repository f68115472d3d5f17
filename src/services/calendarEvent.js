import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { Refusal } from '../../domain/errors';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the system's new-event form, filled in. `start` and `end` are instants. */
export async function addCalendarEvent({ title, description, location, start, end }) {
  if (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  ) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) throw new Refusal('failed-precondition', 'calendar_event_denied');
  }
  await Calendar.createEventInCalendarAsync({
    title,
    notes: description,
    location,
    startDate: new Date(start),
    endDate: new Date(end),
  });
}
