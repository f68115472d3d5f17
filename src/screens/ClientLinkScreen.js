import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientFooter } from '../components/ClientLinks/ClientFooter';
import { ClientOpenTaskProvider } from '../components/ClientLinks/ClientOpenTaskProvider';
import { ClientView } from '../components/ClientLinks/ClientView';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { useLinkQuery } from '../hooks/account/useLinkQuery';
import { ClientSessionProvider } from '../hooks/data/ClientSessionProvider';
import { useRow } from '../hooks/data/useRow';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { useDocumentTitle } from '../hooks/useDocumentTitle';
import { LoadingScreen } from './LoadingScreen';
import { TaskScreen } from './TaskScreen';

const Stack = createNativeStackNavigator();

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

/** A stack of its own, so that its screens share one client session and Back closes a task. */
function ClientStack({ projectId }) {
  const project = useRow('project', projectId);
  const isLoaded = useSyncStatus((status) => status.isCurrent);
  if (!isLoaded || !project) return <LoadingScreen />;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(layoutProps) => <ClientOpenTaskProvider {...layoutProps} />}>
      <Stack.Screen name="ClientProject">
        {({ route }) => (
          <ClientView
            project={project}
            viewName={route.params?.view}
            paneTaskId={route.params?.task}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="ClientTask" component={TaskScreen} />
    </Stack.Navigator>
  );
}

function ClientLinkPage({ token, onRetry }) {
  const { data: session, error: openError } = useLinkQuery('clientLinks.open', { token });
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
      <ClientStack projectId={projectId} />
    </ClientSessionProvider>
  );
}

export function ClientLinkScreen({ route }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ClientLinkPage
      key={attemptCount}
      token={route.params.token}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
