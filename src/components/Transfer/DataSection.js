import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccountExport } from '../../hooks/transfer/useAccountExport';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function DataSection() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { mutate: exportAccount, isPending } = useAccountExport();
  return (
    <SettingsGroup title={t('settings.title')}>
      <SettingsRow
        icon="upload"
        label={t('title')}
        description={t('settings.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <SettingsRow
        icon="download"
        label={t('settings.export')}
        description={t(isPending ? 'settings.exporting' : 'settings.exportHint')}
        disabled={isPending}
        onPress={() => exportAccount()}
      />
    </SettingsGroup>
  );
}
