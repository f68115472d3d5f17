import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { MAX_DEVICE_ENTRY_COUNT } from '../../../domain/integrations/deviceEntries';
import { useDeviceReminders } from '../../hooks/integrations/useDeviceReminders';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SetupSteps } from './SetupSteps';

export function RemindersPanel() {
  const { t } = useTranslation('integrations');
  const { isOn, isDenied, hasSyncFailed, enable, disable } = useDeviceReminders();
  const appName = t(`reminders.appName.${Platform.OS}`);

  return (
    <>
      {(isDenied || hasSyncFailed) && (
        <Notice
          tone="warning"
          message={t(isDenied ? 'reminders.denied' : 'reminders.failed', { appName })}
          actionLabel={t('reminders.openSettings')}
          onAction={() => Linking.openSettings()}
        />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="bell"
          label={t('reminders.switchLabel', { appName })}
          description={t('reminders.switchDescription')}
          isOn={isOn}
          onToggle={isOn ? disable : enable}
        />
      </SettingsGroup>
      <SetupSteps
        title={t('howItWorks')}
        steps={t('reminders.steps', { appName, returnObjects: true }).map((text) => ({ text }))}
        footer={t('reminders.limits', { entryCount: MAX_DEVICE_ENTRY_COUNT })}
      />
    </>
  );
}
