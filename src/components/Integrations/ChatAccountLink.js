import { useTranslation } from 'react-i18next';

import { LINK_CODE_LIFETIME_MINUTES } from '../../../domain/integrations/limits';
import { Button } from '../ui/Button';
import { CopyField } from '../ui/CopyField';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

function LinkPrompt({ bot, provider, names }) {
  const { t } = useTranslation('integrations');
  return (
    <>
      <Notice tone="success" message={t('chat.connected', names)} />
      {bot.linkCode && (
        <CopyField
          label={t('chat.linkCommand')}
          value={t(`${provider}.linkCommand`, { code: bot.linkCode })}
          hint={t(`${provider}.linkHint`, { minuteCount: LINK_CODE_LIFETIME_MINUTES })}
        />
      )}
      <Button
        variant={bot.linkCode ? 'soft' : 'gradient'}
        label={t(bot.linkCode ? 'chat.newCode' : 'chat.link')}
        isLoading={bot.isUpdating}
        onPress={bot.createLinkCode}
      />
    </>
  );
}

function LinkConfirmation({ bot, names }) {
  const { t } = useTranslation('integrations', { keyPrefix: 'chat.confirmation' });
  return (
    <>
      <Notice
        icon="user-check"
        title={t('title')}
        message={t('message', { ...names, sender: bot.link.senderName })}
      />
      <Button label={t('accept')} isLoading={bot.isUpdating} onPress={bot.confirmLink} />
      <Button variant="soft" label={t('decline')} disabled={bot.isUpdating} onPress={bot.unlink} />
    </>
  );
}

export function ChatAccountLink({ bot, provider, names }) {
  const { t } = useTranslation('integrations');
  if (!bot.link) return <LinkPrompt bot={bot} provider={provider} names={names} />;
  if (!bot.link.enabled) return <LinkConfirmation bot={bot} names={names} />;
  const isReplyPublic = provider === 'teams';

  return (
    <SettingsGroup
      title={t('chat.account')}
      footer={t(isReplyPublic ? 'chat.publicReplies' : 'chat.privateReplies', names)}>
      <SettingsRow
        icon="user-check"
        label={t('chat.linked')}
        description={bot.link.senderName}
        trailing={
          <Button
            variant="link"
            label={t('chat.unlink')}
            disabled={bot.isUpdating}
            onPress={bot.unlink}
          />
        }
      />
      {!isReplyPublic && (
        <SettingsRow
          icon="lock"
          label={t('chat.allProjects')}
          description={t(bot.canManage ? 'chat.allProjectsOwner' : 'chat.allProjectsMember', names)}
          isOn={bot.link.includesAllProjects}
          disabled={bot.isUpdating}
          onToggle={bot.setIncludesAllProjects}
        />
      )}
    </SettingsGroup>
  );
}
