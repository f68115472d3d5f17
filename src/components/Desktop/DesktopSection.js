import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { InstallRow } from './InstallRow';

export function DesktopSection() {
  const { t } = useTranslation('desktop');
  return (
    <SettingsGroup title={t('section')}>
      <InstallRow />
    </SettingsGroup>
  );
}
