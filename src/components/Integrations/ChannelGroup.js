import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '../../hooks/data/useLiveQuery';
import { useOperation } from '../../hooks/data/useOperation';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Sheet } from '../ui/Sheet';
import { ChannelForm } from './ChannelForm';
import { ConfirmedRow } from './ConfirmedRow';
import { PendingState } from './PendingState';

/** The webhook through which a shared project posts its events to a chat channel. */
export function ChannelGroup({ projectId }) {
  const { t } = useTranslation('integrations');
  const query = useLiveQuery({ path: 'webhooks', where: [['projectId', '==', projectId]] });
  const removal = useOperation('chat.removeWebhook');
  const [isConnecting, setIsConnecting] = useState(false);
  if (query.isLoading || query.error) {
    return <PendingState state={query} label={t('channel.name')} />;
  }

  const [webhook] = query.rows;
  return (
    <>
      <SettingsGroup>
        <ConfirmedRow
          icon="hash"
          label={t('channel.name')}
          description={
            webhook
              ? `${t(`${webhook.provider}.name`)} · ${webhook.host}`
              : t('channel.description')
          }
          isOn={Boolean(webhook)}
          disabled={removal.isPending}
          question={t('channel.disabling', { returnObjects: true })}
          onTurnOn={() => setIsConnecting(true)}
          onConfirm={() => removal.mutate({ projectId })}
        />
      </SettingsGroup>
      {webhook && webhook.lastOutcome !== 'delivered' && (
        <Notice
          tone="warning"
          message={t(webhook.lastOutcome === 'unreachable' ? 'channel.delayed' : 'channel.refused')}
        />
      )}
      <Sheet
        isVisible={isConnecting}
        onClose={() => setIsConnecting(false)}
        title={t('channel.name')}>
        <ChannelForm projectId={projectId} onConnected={() => setIsConnecting(false)} />
      </Sheet>
    </>
  );
}
