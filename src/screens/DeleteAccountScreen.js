import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPro } from '../../domain/plans';
import { ReauthenticationFields } from '../components/Account/ReauthenticationFields';
import { SuccessorSection } from '../components/Account/SuccessorSection';
import { ExportAccountRow } from '../components/Transfer/ExportAccountRow';
import { Button } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SettingsGroup } from '../components/ui/SettingsGroup';
import { SettingsRow } from '../components/ui/SettingsRow';
import { useDeleteAccount } from '../hooks/account/useDeleteAccount';
import { useOwnershipTransfers } from '../hooks/account/useOwnershipTransfers';
import { useNow } from '../hooks/data/useNow';
import { useProfile } from '../hooks/data/useProfile';

const ICONS_BY_EFFECT = { projects: 'lock', contributions: 'message-circle', memberships: 'users' };

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const now = useNow();
  const { transfers, isComplete, successorIds, selectSuccessor } = useOwnershipTransfers();
  const deletion = useDeleteAccount(successorIds);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      isScrollable
      header={<ScreenHeader hasBack title={t('deletion.title')} subtitle={profile.email} />}>
      <SettingsGroup title={t('deletion.effectsTitle')}>
        {Object.entries(ICONS_BY_EFFECT).map(([effect, icon]) => (
          <SettingsRow
            key={effect}
            icon={icon}
            label={t(`deletion.effects.${effect}.label`)}
            description={t(`deletion.effects.${effect}.hint`)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('deletion.keepCopy')}>
        <ExportAccountRow />
      </SettingsGroup>
      <SuccessorSection transfers={transfers} onSelect={selectSuccessor} />
      {isPro(profile, now) && <Notice tone="warning" message={t('deletion.subscription')} />}
      <Button
        variant="danger"
        label={t('deletion.submit')}
        disabled={!isComplete}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={deletion.deleteAccount}>
        {deletion.needsPassword && (
          <ReauthenticationFields
            password={deletion.password}
            onChangePassword={deletion.setPassword}
            onSubmit={deletion.deleteAccount}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
