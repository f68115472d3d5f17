import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { toTime } from '../../../domain/days';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../locales/format';
import { NotificationsButton } from '../Notifications/NotificationsButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

function getGreetingKey(time) {
  if (time >= '18:00' || time < '04:00') return 'greeting.evening';
  return time < '12:00' ? 'greeting.morning' : 'greeting.afternoon';
}

function HeaderButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <NotificationsButton />
      <IconButton
        icon="settings"
        variant="outlined"
        label={t('navigation.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const { timezone } = useProfile();
  const { isWide } = useLayout();
  const now = useNow();
  const today = useToday();
  return (
    <ScreenHeader
      eyebrow={formatDay(today, 'long')}
      title={t(getGreetingKey(toTime(now, timezone)))}
      documentTitle={t('tabs.home')}
      actions={!isWide && <HeaderButtons />}
    />
  );
}
