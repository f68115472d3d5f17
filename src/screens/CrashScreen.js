import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

/** The error boundaries' fallback. `onClose` leaves a screen that would crash again on reload. */
export function CrashScreen({ onClose }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="alert-triangle"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={reloadAppAsync}>
        {onClose && <Button variant="link" label={t('close')} onPress={onClose} />}
      </EmptyState>
    </Screen>
  );
}
