import { useTranslation } from 'react-i18next';

import { DesktopSection } from '../components/Desktop/DesktopSection';
import { IntegrationsSection } from '../components/Integrations/IntegrationsSection';
import { AccountSection } from '../components/Settings/AccountSection';
import { NotificationsSection } from '../components/Settings/NotificationsSection';
import { PreferencesSection } from '../components/Settings/PreferencesSection';
import { ProfileSection } from '../components/Settings/ProfileSection';
import { TeamsSection } from '../components/Settings/TeamsSection';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { DataSection } from '../components/Transfer/DataSection';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('title')} />}>
      <FirstSyncGate isCompact>
        <ProfileSection />
        <TeamsSection />
        <PreferencesSection />
        <NotificationsSection />
      </FirstSyncGate>
      <IntegrationsSection />
      <DataSection />
      <DesktopSection />
      <AccountSection />
    </Screen>
  );
}
