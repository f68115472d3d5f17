import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

export function NotFoundScreen({ navigation }) {
  const { t } = useTranslation();
  useDocumentTitle(t('notFound.title'));
  return (
    <Screen isScrollable>
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        actionLabel={t('navigation.goHome')}
        onAction={() => navigation.navigate('Home')}
      />
    </Screen>
  );
}
