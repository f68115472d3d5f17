import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDesktopWindow } from '../../hooks/desktop/useIsDesktopWindow.web';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../../services/desktop/systemNotifications.web';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { InstallRow } from './InstallRow';

function SystemNotificationsRow() {
  const { t } = useTranslation('desktop');
  const [permission, setPermission] = useState(getNotificationPermission);
  const requestPermission = async () => setPermission(await requestNotificationPermission());

  return (
    <SettingsRow
      icon="bell"
      label={t('notifications.label')}
      description={t(`notifications.${permission}.description`)}
      valueText={t(`notifications.${permission}.value`)}
      onPress={permission === 'default' ? requestPermission : undefined}
    />
  );
}

export function DesktopSection() {
  const { t } = useTranslation('desktop');
  const isDesktopWindow = useIsDesktopWindow();
  return (
    <SettingsGroup title={t('section')}>
      {isDesktopWindow ? <SystemNotificationsRow /> : <InstallRow />}
    </SettingsGroup>
  );
}
