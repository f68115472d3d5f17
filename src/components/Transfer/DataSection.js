import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { ExportAccountRow } from './ExportAccountRow';

export function DataSection() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.title')}>
      <SettingsRow
        icon="upload"
        label={t('title')}
        description={t('settings.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ExportAccountRow />
    </SettingsGroup>
  );
}
