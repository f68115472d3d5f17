import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPersonalPro } from '../../hooks/billing/useHasPersonalPro';
import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useServices } from '../../hooks/data/useServices';
import { promptInstall } from '../../services/desktop/installation';
import { CopyField } from '../ui/CopyField';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function InstallRow() {
  const { t } = useTranslation('desktop');
  const { appUrl } = useServices().config;
  const hasPro = useHasPersonalPro();
  const openUpgrade = useOpenUpgrade('desktop');
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  function installApp() {
    const hasPrompted = promptInstall();
    if (!hasPrompted) setIsHelpVisible(true);
  }

  return (
    <>
      <SettingsRow
        icon="monitor"
        label={t('name')}
        description={t('install.description')}
        valueText={hasPro ? t('install.action') : t('common:pro')}
        onPress={hasPro ? installApp : openUpgrade}
      />
      <Sheet
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
        title={t('install.title')}>
        <Text>{t('install.steps')}</Text>
        <CopyField label={t('install.address')} value={appUrl} hint={t('install.hint')} />
      </Sheet>
    </>
  );
}
