import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useClientLinks } from '../../hooks/clients/useClientLinks';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { RetryRow } from '../Settings/RetryRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { ClientLinkRow } from './ClientLinkRow';
import { NewClientLinkSheet } from './NewClientLinkSheet';

export function ClientLinksSection({ project }) {
  const { t } = useTranslation('clients');
  const { isPro } = useProjectAccess(project.id);
  const openUpgrade = useOpenUpgrade('clientLinks', project.id);
  const { links, error, refetchLinks } = useClientLinks(project);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <SettingsGroup title={t('title')} footer={!isPro && links.length > 0 && t('paused')}>
        <SettingsRow
          icon="plus"
          label={t('create.title')}
          description={t('create.hint')}
          valueText={!isPro && t('pro')}
          onPress={isPro ? () => setIsCreating(true) : openUpgrade}
        />
        {links.map((link) => (
          <ClientLinkRow
            key={link.id}
            projectId={project.id}
            link={link}
            onRevoked={refetchLinks}
          />
        ))}
        {isPro && error && <RetryRow label={t('listFailed')} onRetry={refetchLinks} />}
      </SettingsGroup>
      <NewClientLinkSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        projectId={project.id}
        onCreated={refetchLinks}
      />
    </>
  );
}
