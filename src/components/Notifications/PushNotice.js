import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useServices } from '../../hooks/data/useServices';
import { usePushStore } from '../../store/pushStore';
import { Notice } from '../ui/Notice';

/** Explains why pushes do not arrive on this device. Renders nothing when they do. */
export function PushNotice({ style }) {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const isDenied = usePushStore(({ permission }) => permission === 'denied');
  if (push && !isDenied) return null;

  const cause = isDenied ? 'denied' : 'unavailable';
  const canOpenSettings = isDenied && Platform.OS !== 'web';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'neutral'}
      icon="bell-off"
      title={t(`permission.${cause}.title`)}
      message={t(`permission.${cause}.message`)}
      actionLabel={t('permission.openSettings')}
      onAction={canOpenSettings ? () => Linking.openSettings() : undefined}
      style={style}
    />
  );
}
