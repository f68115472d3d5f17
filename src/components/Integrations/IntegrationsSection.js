import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function IntegrationsSection() {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('sectionTitle')}>
      <SettingsRow
        icon="zap"
        label={t('title')}
        description={t('summary')}
        onPress={() => navigation.navigate('Integrations')}
      />
    </SettingsGroup>
  );
}
