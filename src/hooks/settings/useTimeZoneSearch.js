import { rawTimeZones } from '@vvo/tzdb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '../../../domain/search/foldText';
import { getDeviceCalendarSettings } from '../../services/deviceCalendarSettings';

/** 'America/New_York' gives 'New York'. */
export function getTimeZoneLabel(name) {
  return name.split('/').pop().replaceAll('_', ' ');
}

const TIME_ZONE_OPTIONS = rawTimeZones
  .map((zone) => {
    const description = [zone.countryName, zone.alternativeName].filter(Boolean).join(' · ');
    const keywords = [
      description,
      zone.abbreviation,
      ...zone.group.map(getTimeZoneLabel),
      ...zone.mainCities,
    ];
    return {
      name: zone.name,
      label: getTimeZoneLabel(zone.name),
      description,
      searchKey: foldText(keywords.join(' ')),
    };
  })
  .sort((a, b) => (a.label < b.label ? -1 : 1));

/** With no search text, the selected zone and the device's come first. */
export function useTimeZoneSearch(selectedName) {
  const { t } = useTranslation('settings');
  const [searchText, setSearchText] = useState('');
  const [deviceName] = useState(() => getDeviceCalendarSettings().timezone);
  const query = foldText(searchText.trim());

  const pinnedNames = [...new Set([selectedName, deviceName])];
  const pinnedOptions = pinnedNames.map((name) => ({
    name,
    label: getTimeZoneLabel(name),
    description: t(name === deviceName ? 'timeZone.device' : 'timeZone.current'),
  }));
  const options = query
    ? TIME_ZONE_OPTIONS.filter(({ searchKey }) => searchKey.includes(query))
    : [...pinnedOptions, ...TIME_ZONE_OPTIONS.filter(({ name }) => !pinnedNames.includes(name))];
  return { searchText, setSearchText, options };
}
