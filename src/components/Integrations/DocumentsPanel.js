import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { DefaultProjectRow } from './DefaultProjectRow';

function FeatureRow({ icon, feature }) {
  const { t } = useTranslation('integrations', { keyPrefix: `documents.${feature}` });
  return <SettingsRow icon={icon} label={t('label')} description={t('description')} />;
}

export function DocumentsPanel() {
  const { t } = useTranslation('integrations');
  return (
    <>
      <SettingsGroup title={t('documents.inbound')}>
        <FeatureRow icon="link" feature="attach" />
        <FeatureRow icon="share" feature="share" />
        <DefaultProjectRow />
      </SettingsGroup>
      <SettingsGroup title={t('documents.outbound')}>
        <FeatureRow icon="clipboard" feature="markdown" />
        <FeatureRow icon="printer" feature="print" />
        <FeatureRow icon="send" feature="mail" />
      </SettingsGroup>
    </>
  );
}
