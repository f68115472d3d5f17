import { useTranslation } from 'react-i18next';

import { isBlocking } from '../../../domain/gantt/dependencies';
import { useBlockers } from '../../hooks/gantt/useBlockers';
import { Chip } from '../ui/Chip';

export function BlockedChip({ task }) {
  const { t } = useTranslation('gantt');
  const isBlocked = useBlockers(task).some((blocker) => isBlocking(task, blocker));
  return isBlocked && <Chip size="small" tone="primary" label={t('blocked')} />;
}
