import { useTranslation } from 'react-i18next';

import { getInboxId } from '../../../domain/projects';
import { useAccount } from '../data/useAccount';
import { useEngine } from '../data/useEngine';

export function useInbox() {
  const { t } = useTranslation('capture');
  const engine = useEngine();
  const inboxId = getInboxId(useAccount().userId);

  function ensureInbox() {
    if (!engine.getRow('project', inboxId)) {
      engine.create('project', { id: inboxId, name: t('inbox.name') });
    }
  }

  return { inboxId, ensureInbox };
}
