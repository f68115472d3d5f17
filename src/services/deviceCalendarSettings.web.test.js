import { getLocales } from 'expo-localization';

import { getDeviceCalendar } from './deviceCalendarSettings.web';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['en-US', { region: 'US', uses24HourClock: false }],
  ['pt-BR', { region: 'BR', uses24HourClock: true }],
  ['de', { region: 'DE', uses24HourClock: true }],
  ['ja', { region: 'JP', uses24HourClock: true }],
])('the browser language %s gives %j', (languageTag, expected) => {
  getLocales.mockReturnValue([{ languageTag }]);
  expect(getDeviceCalendar()).toMatchObject(expected);
});
