import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../services/toast';

/** Returns `openUrl(url)`, which says so when no app on the device handles `url`. */
export function useOpenUrl() {
  const { t } = useTranslation('integrations');
  return (url) =>
    Linking.openURL(url).catch(() =>
      showToast({ message: t('errors.no_app_for_link'), tone: 'danger' })
    );
}
