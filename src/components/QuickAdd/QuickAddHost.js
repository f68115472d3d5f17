import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeQuickAdd, useQuickAddStore } from '../../store/quickAddStore';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';

/** The app's one quick-add sheet, which `openQuickAdd` shows. */
export function QuickAddHost() {
  const { t } = useTranslation('capture');
  const { isVisible, ...formProps } = useQuickAddStore();
  const [text, setText] = useState('');
  const [{ QuickAddForm, error }, setLoadResult] = useState({});

  // The parser is outside the start bundle, but loads before its first use, which may be offline.
  useEffect(() => {
    if (error) return;
    import('./QuickAddForm').then(setLoadResult, (cause) => setLoadResult({ error: cause }));
  }, [error]);

  return (
    <Sheet isVisible={isVisible} onClose={closeQuickAdd} label={t('quickAdd.title')}>
      {QuickAddForm && <QuickAddForm text={text} onChangeText={setText} {...formProps} />}
      {error && <ErrorState error={error} onRetry={() => setLoadResult({})} />}
      {!QuickAddForm && !error && <Skeleton count={2} height={56} />}
    </Sheet>
  );
}
