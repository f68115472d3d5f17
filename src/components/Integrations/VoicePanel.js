import { useTranslation } from 'react-i18next';

import { useCredential } from '../../hooks/integrations/useCredential';
import { CopyField } from '../ui/CopyField';
import { CredentialGroup } from './CredentialGroup';
import { DefaultProjectRow } from './DefaultProjectRow';
import { SetupSteps } from './SetupSteps';

const ADD_LINK = 'fourmost://add?text=';

export function VoicePanel() {
  const { t } = useTranslation('integrations', { keyPrefix: 'voice' });
  const state = useCredential('voice');
  const { credential } = state;

  return (
    <>
      <CredentialGroup topic="voice" state={state}>
        <DefaultProjectRow />
      </CredentialGroup>
      {credential && (
        <>
          <SetupSteps
            title={t('add.title')}
            footer={t('add.example')}
            steps={[
              { text: t('dictate') },
              {
                text: t('add.request'),
                content: (
                  <CopyField label={t('add.url')} numberOfLines={1} value={credential.addUrl} />
                ),
              },
              { text: t('add.body') },
              { text: t('authorize') },
              { text: t('speak') },
            ]}
          />
          <SetupSteps
            title={t('due.title')}
            steps={[
              {
                text: t('due.request'),
                content: (
                  <CopyField label={t('due.url')} numberOfLines={1} value={credential.dueUrl} />
                ),
              },
              { text: t('authorize') },
              { text: t('speak') },
            ]}
          />
        </>
      )}
      <SetupSteps
        title={t('link.title')}
        footer={t('link.footer')}
        steps={[
          { text: t('dictate') },
          { text: t('link.encode') },
          { text: t('link.open'), content: <CopyField label={t('link.url')} value={ADD_LINK} /> },
        ]}
      />
    </>
  );
}
