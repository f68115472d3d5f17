import { useTranslation } from 'react-i18next';

import { useEmailVerification } from '../../hooks/account/useEmailVerification';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';

export function EmailRow() {
  const { t } = useTranslation('account');
  const { email, isVerified, isSending, sendLink } = useEmailVerification();
  return (
    <SettingsRow
      icon="mail"
      label={t('auth:fields.email')}
      description={email}
      valueText={isVerified && t('verification.verified')}
      trailing={
        isVerified === false && (
          <Button
            variant="soft"
            size="small"
            label={t('verification.verify')}
            isLoading={isSending}
            onPress={sendLink}
          />
        )
      }
    />
  );
}
