import { useTranslation } from 'react-i18next';

import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useNow } from '../../hooks/data/useNow';
import { Chip } from '../ui/Chip';

export function UrgencyChip({ task }) {
  const { t } = useTranslation('coaching');
  if (!isBecomingUrgent(task, useNow())) return null;
  return <Chip size="small" tone="warning" label={t('urgency.title')} />;
}
