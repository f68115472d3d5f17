import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarPanel } from '../components/Integrations/CalendarPanel';
import { ChatPanel } from '../components/Integrations/ChatPanel';
import { DocumentsPanel } from '../components/Integrations/DocumentsPanel';
import { EmailPanel } from '../components/Integrations/EmailPanel';
import { RemindersPanel } from '../components/Integrations/RemindersPanel';
import { VoicePanel } from '../components/Integrations/VoicePanel';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { spacing } from '../theme/tokens';
import { NotFoundScreen } from './NotFoundScreen';

const PANELS = {
  email: EmailPanel,
  voice: VoicePanel,
  documents: DocumentsPanel,
  calendar: CalendarPanel,
  reminders: RemindersPanel,
  slack: ChatPanel,
  mattermost: ChatPanel,
  teams: ChatPanel,
};

export function IntegrationScreen({ route }) {
  const { t } = useTranslation('integrations');
  const { topic } = route.params;
  if (!Object.keys(PANELS).includes(topic)) return <NotFoundScreen />;

  const Panel = PANELS[topic];
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t(`${topic}.name`)} />}>
      <Text color="muted" style={styles.introduction}>
        {t(`${topic}.introduction`)}
      </Text>
      <FirstSyncGate>
        <Panel topic={topic} />
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
});
