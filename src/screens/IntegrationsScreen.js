import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TOPIC_GROUPS, TOPIC_ICONS } from '../components/Integrations/topics';
import { Chip } from '../components/ui/Chip';
import { Icon } from '../components/ui/Icon';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SettingsGroup } from '../components/ui/SettingsGroup';
import { SettingsRow } from '../components/ui/SettingsRow';
import { useIntegrationStates } from '../hooks/integrations/useIntegrationStates';

function TopicRow({ topic, isOn }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={TOPIC_ICONS[topic]}
      label={t(`${topic}.name`)}
      description={t(`${topic}.summary`)}
      onPress={() => navigation.navigate('Integration', { topic })}
      trailing={
        <>
          {isOn !== undefined && (
            <Chip size="small" tone={isOn ? 'success' : 'neutral'} label={t(isOn ? 'on' : 'off')} />
          )}
          <Icon name="chevron-right" size={18} color="muted" />
        </>
      }
    />
  );
}

export function IntegrationsScreen() {
  const { t } = useTranslation('integrations');
  const states = useIntegrationStates();
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('title')} />}>
      {Object.entries(TOPIC_GROUPS).map(([group, topics]) => (
        <SettingsGroup key={group} title={t(`groups.${group}`)}>
          {topics.map((topic) => (
            <TopicRow key={topic} topic={topic} isOn={states[topic]} />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
