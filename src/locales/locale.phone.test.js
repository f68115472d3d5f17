function loadFormatters(languageTag) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag, regionCode: languageTag.slice(-2) }],
    getCalendars: () => [{ uses24hourClock: null }],
  }));
  // Gives the test the Intl.DateTimeFormat that Hermes runs.
  require('@formatjs/intl-datetimeformat/polyfill-force.js');
  return { ...require('./format'), ...require('./i18n') };
}

test.each([
  ['en-US', '1,250 overdue'],
  ['de-DE', '1.250 overdue'],
])('a number in a sentence follows %s', (languageTag, expected) => {
  const { i18n } = loadFormatters(languageTag);
  expect(i18n.t('home:banner.overdue', { count: 1250 })).toBe(expected);
});

test('digits in a text value are not formatted', () => {
  const { i18n } = loadFormatters('de-DE');
  expect(i18n.t('removeNamed', { name: '2027' })).toBe('Remove 2027');
});

test.each([
  ['en-US', 'Jan 14'],
  ['ja-JP', 'Jan 14'],
  ['de-DE', '14 Jan'],
  ['pt-BR', '14 Jan'],
])('the order of day and month follows %s', (languageTag, expected) => {
  expect(loadFormatters(languageTag).formatDay('2027-01-14')).toBe(expected);
});

test.each([
  ['en-US', /^5:30\sPM$/],
  ['de-DE', /^17:30$/],
])('the clock follows %s', (languageTag, expected) => {
  expect(loadFormatters(languageTag).formatClockTime('17:30')).toMatch(expected);
});
