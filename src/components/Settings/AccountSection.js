import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { useOperation } from '../../hooks/data/useOperation';
import { useAppLockSetting } from '../../hooks/settings/useAppLockSetting';
import { useSignOut } from '../../hooks/useSignOut';
import { showToast } from '../../services/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email } = useAccount();
  const appLock = useAppLockSetting();
  const { requestSignOut, confirmSheetProps } = useSignOut();
  const passwordReset = useOperation('auth.sendPasswordReset', {
    onSuccess: () => showToast({ message: t('account:linkSent', { email }), tone: 'success' }),
  });

  return (
    <>
      <SettingsGroup title={t('account.title')}>
        {appLock.isSupported && (
          <SettingsRow
            icon="shield"
            label={t('lock.label')}
            description={t('lock.hint')}
            isOn={appLock.isEnabled}
            onToggle={appLock.setIsEnabled}
          />
        )}
        <SettingsRow
          icon="key"
          label={t('account.password')}
          description={t('account.passwordHint')}
          disabled={passwordReset.isPending}
          onPress={() => passwordReset.mutate({ email })}
        />
        <SettingsRow
          icon="log-out"
          label={t('account.signOut')}
          description={t('account.signOutHint')}
          onPress={requestSignOut}
        />
        <SettingsRow
          isDestructive
          icon="trash-2"
          label={t('account:deletion.title')}
          description={t('account.deleteHint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <ConfirmSheet {...confirmSheetProps} />
    </>
  );
}
