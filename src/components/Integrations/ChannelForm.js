import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CHAT_PROVIDERS, webhookUrlSchema } from '../../../domain/integrations/records';
import { useOperation } from '../../hooks/data/useOperation';
import { describeError } from '../../locales/describeError';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const INLINE_REASONS = ['webhook_blocked', 'webhook_rejected', 'webhook_unreachable', 'network'];

export function ChannelForm({ projectId, onConnected }) {
  const { t } = useTranslation('integrations');
  const [provider, setProvider] = useState(CHAT_PROVIDERS[0]);
  const [url, setUrl] = useState('');
  const [error, setError] = useState(undefined);
  const connection = useOperation('chat.connectWebhook', {
    inlineReasons: INLINE_REASONS,
    onSuccess: onConnected,
    onError: (cause) => setError(describeError(cause)),
  });

  function changeUrl(text) {
    setUrl(text);
    setError(undefined);
  }

  function submitUrl() {
    if (webhookUrlSchema.safeParse(url).success) connection.mutate({ projectId, provider, url });
    else setError(t('channel.invalidUrl'));
  }

  return (
    <>
      <SegmentedControl
        label={t('channel.app')}
        options={CHAT_PROVIDERS.map((value) => ({ value, label: t(`${value}.shortName`) }))}
        value={provider}
        onChange={setProvider}
      />
      <Text color="muted">{t(`${provider}.webhookStep`)}</Text>
      <TextField
        label={t('channel.url')}
        hint={t('channel.hint')}
        value={url}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeUrl}
        onSubmitEditing={submitUrl}
      />
      <Button label={t('channel.connect')} isLoading={connection.isPending} onPress={submitUrl} />
    </>
  );
}
