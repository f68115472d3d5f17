import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

/** The error boundaries' fallback. */
export function CrashScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable>
      <EmptyState
        icon="alert-triangle"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={reloadAppAsync}
      />
    </Screen>
  );
}
