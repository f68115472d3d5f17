import { useTranslation } from 'react-i18next';

import { ENDPOINT_LIMITS } from '../../../domain/integrations/limits';
import { useCredential } from '../../hooks/integrations/useCredential';
import { formatFileSize } from '../../locales/format';
import { CredentialGroup } from './CredentialGroup';
import { DefaultProjectRow } from './DefaultProjectRow';
import { SetupSteps } from './SetupSteps';

export function EmailPanel() {
  const { t } = useTranslation('integrations');
  const state = useCredential('email_in');
  return (
    <>
      <CredentialGroup topic="email" state={state}>
        <DefaultProjectRow />
      </CredentialGroup>
      <SetupSteps
        title={t('howItWorks')}
        steps={t('email.steps', { returnObjects: true }).map((text) => ({ text }))}
        footer={t('email.limits', { size: formatFileSize(ENDPOINT_LIMITS.mail.maxBodyBytes) })}
      />
    </>
  );
}
