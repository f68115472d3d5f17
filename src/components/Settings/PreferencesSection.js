import { useTranslation } from 'react-i18next';

import { MONDAY, addDaysToDay, getWeekStartDay, getWeekday } from '../../../domain/days';
import { useProfile } from '../../hooks/data/useProfile';
import { useUpdateProfile } from '../../hooks/settings/useUpdateProfile';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../locales/format';
import { usePreferencesStore } from '../../store/preferencesStore';
import { THEME_PREFERENCES } from '../../theme/themes';
import { SettingsGroup } from '../ui/SettingsGroup';
import { OptionRow } from './OptionRow';
import { ThemeSwatch } from './ThemeSwatch';
import { TimeZoneRow } from './TimeZoneRow';

function listWeekdayOptions(today) {
  const monday = getWeekStartDay(today, MONDAY);
  return Array.from({ length: 7 }, (_, offset) => {
    const day = addDaysToDay(monday, offset);
    return { value: getWeekday(day), label: formatDay(day, 'weekdayLong') };
  });
}

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const { timezone, weekStart } = useProfile();
  const updateProfile = useUpdateProfile();
  const today = useToday();
  const { themePreference, setThemePreference } = usePreferencesStore();

  return (
    <SettingsGroup title={t('preferences.title')}>
      <OptionRow
        icon="moon"
        label={t('preferences.theme')}
        description={t('preferences.themeHint')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`themes.${value}`),
          leading: <ThemeSwatch preference={value} />,
        }))}
        value={themePreference}
        onChange={setThemePreference}
      />
      <TimeZoneRow value={timezone} onChange={(value) => updateProfile({ timezone: value })} />
      <OptionRow
        icon="calendar"
        label={t('preferences.weekStart')}
        description={t('preferences.weekStartHint')}
        options={listWeekdayOptions(today)}
        value={weekStart}
        onChange={(value) => updateProfile({ weekStart: value })}
      />
    </SettingsGroup>
  );
}
