import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/data/useProfile';
import { useUpdateProfile } from '../../hooks/settings/useUpdateProfile';
import { EmailRow } from '../Account/EmailRow';
import { SubscriptionRow } from '../Billing/SubscriptionRow';
import { Avatar } from '../ui/Avatar';
import { SettingsGroup } from '../ui/SettingsGroup';
import { NameRow } from './NameRow';

export function ProfileSection() {
  const { t } = useTranslation('settings');
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile();

  function saveName(name, closeSheet) {
    updateProfile({ displayName: name });
    closeSheet();
  }

  return (
    <SettingsGroup title={t('profile.title')}>
      <NameRow
        leading={<Avatar name={displayName} size={36} />}
        label={t('profile.name')}
        name={displayName}
        onSave={saveName}
      />
      <EmailRow />
      <SubscriptionRow />
    </SettingsGroup>
  );
}
