import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { closeQuickAdd, useQuickAddStore } from '../../store/quickAddStore';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { LazyQuickAddForm } from './LazyQuickAddForm';

function FormError({ error, resetErrorBoundary }) {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** The app's one quick-add sheet, which `openQuickAdd` shows. */
export function QuickAddHost() {
  const { t } = useTranslation('capture');
  const { isVisible, ...formProps } = useQuickAddStore();
  const [text, setText] = useState('');

  return (
    <Sheet isVisible={isVisible} onClose={closeQuickAdd} label={t('quickAdd.title')}>
      <ErrorBoundary FallbackComponent={FormError}>
        <LazyQuickAddForm text={text} onChangeText={setText} {...formProps} />
      </ErrorBoundary>
    </Sheet>
  );
}
