import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientFooter } from '../components/ClientLinks/ClientFooter';
import { ClientView } from '../components/ClientLinks/ClientView';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { ClientSessionProvider } from '../hooks/data/ClientSessionProvider';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { LoadingScreen } from './LoadingScreen';

const CLOSED_REASONS = ['client_link_closed', 'no_access'];

function UnavailableLink({ error, onRetry }) {
  const { t } = useTranslation('clients');
  useDocumentTitle(t('defaultName'));
  return (
    <Screen isScrollable footer={<ClientFooter />}>
      {CLOSED_REASONS.includes(error.reason) ? (
        <EmptyState icon="slash" title={t('closed')} message={t('errors.client_link_closed')} />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}

function ClientLinkPage({ params, onRetry }) {
  const { data: session, error: openError } = useLinkQuery('clientLinks.open', {
    token: params.token,
  });
  const [sessionError, setSessionError] = useState(null);
  const error = openError ?? sessionError;

  if (error) return <UnavailableLink error={error} onRetry={onRetry} />;
  if (!session) return <LoadingScreen />;
  const { customToken, projectId, includesDiscussion } = session;
  return (
    <ClientSessionProvider
      token={customToken}
      projectId={projectId}
      includesDiscussion={includesDiscussion}
      onClosed={setSessionError}>
      <ClientView
        projectId={projectId}
        viewName={params.view}
        taskId={params.task}
        fallback={<LoadingScreen />}
      />
    </ClientSessionProvider>
  );
}

export function ClientLinkScreen({ route }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ClientLinkPage
      key={attemptCount}
      params={route.params}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
