import { useTranslation } from 'react-i18next';

import { REMINDER_LEAD_HOURS } from '../../../domain/limits';
import { useProfile } from '../../hooks/data/useProfile';
import { useUpdateProfile } from '../../hooks/settings/useUpdateProfile';
import { PushNotice } from '../Notifications/PushNotice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { OptionRow } from './OptionRow';

const ICONS_BY_PREFERENCE = {
  notifyDueSoon: 'bell',
  notifyOverdue: 'alert-circle',
  notifyAssigned: 'user-check',
  notifyComment: 'message-circle',
  notifyCompleted: 'check-circle',
  notifyInvite: 'user-plus',
};

export function NotificationsSection() {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <>
      <SettingsGroup title={t('notifications.title')}>
        <OptionRow
          icon="clock"
          label={t('notifications.leadTime')}
          description={t('notifications.leadTimeHint')}
          options={REMINDER_LEAD_HOURS.map((count) => ({
            value: count,
            label: t('notifications.hours', { count }),
          }))}
          value={profile.reminderLeadHours}
          onChange={(reminderLeadHours) => updateProfile({ reminderLeadHours })}
        />
        {Object.entries(ICONS_BY_PREFERENCE).map(([preference, icon]) => (
          <SettingsRow
            key={preference}
            icon={icon}
            label={t(`notifications.${preference}.label`)}
            description={t(`notifications.${preference}.hint`)}
            isOn={profile[preference]}
            onToggle={(isOn) => updateProfile({ [preference]: isOn })}
          />
        ))}
      </SettingsGroup>
      <PushNotice />
    </>
  );
}
