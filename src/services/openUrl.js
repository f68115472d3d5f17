import { Linking } from 'react-native';

import { i18n } from '../locales/i18n';
import { showToast } from './toast';

/** Opens `url` in the app that handles it, or shows a toast if the device has none. */
export function openUrl(url) {
  Linking.openURL(url).catch(() =>
    showToast({ message: i18n.t('integrations:errors.no_app_for_link'), tone: 'danger' })
  );
}
