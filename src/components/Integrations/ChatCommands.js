import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

const COMMAND_ICONS = { add: 'plus', list: 'list', done: 'check', help: 'help-circle' };

export function ChatCommands({ provider }) {
  const { t } = useTranslation('integrations');
  return (
    <SettingsGroup title={t('chat.commands.title')} footer={t('chat.commands.footer')}>
      {Object.entries(COMMAND_ICONS).map(([verb, icon]) => (
        <SettingsRow
          key={verb}
          icon={icon}
          label={`${t(`${provider}.trigger`)} ${verb}`}
          description={t(`chat.commands.${verb}`)}
        />
      ))}
    </SettingsGroup>
  );
}
