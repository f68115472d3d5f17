import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './deviceLocale.web';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['en-US', { region: 'US', uses24HourClock: false }],
  ['pt-BR', { region: 'BR', uses24HourClock: true }],
  ['de', { region: 'DE', uses24HourClock: true }],
  ['ja', { region: 'JP', uses24HourClock: true }],
])('the browser language %s gives %j', (languageTag, expected) => {
  getLocales.mockReturnValue([{ languageTag }]);
  expect(getDeviceLocale()).toMatchObject(expected);
});
