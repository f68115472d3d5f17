import { useRoutePath } from '@react-navigation/native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { Button } from '../ui/Button';

/** A phone's mail app can open a link in its browser. This passes the link to the installed app. */
export function OpenInAppButton() {
  const { t } = useTranslation('account');
  const { isWide } = useLayout();
  const path = useRoutePath();
  if (Platform.OS !== 'web' || isWide) return null;
  return (
    <Button
      variant="link"
      label={t('openInApp')}
      onPress={() => openURL(`${Constants.expoConfig.scheme}:/${path}`)}
    />
  );
}
