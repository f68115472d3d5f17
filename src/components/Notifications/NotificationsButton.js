import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../../hooks/notifications/useUnreadCount';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell"
      variant="outlined"
      label={t('title')}
      badgeCount={useUnreadCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
