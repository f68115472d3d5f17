import { useTranslation } from 'react-i18next';

import { openQuickAdd } from '../../store/quickAddStore';
import { FloatingButton } from '../ui/FloatingButton';

export function QuickAddButton() {
  const { t } = useTranslation('capture');
  return <FloatingButton label={t('quickAdd.title')} onPress={() => openQuickAdd()} />;
}
