import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { createReadOnlyEngine } from '../../sync/readOnlyEngine';
import { DataContext, ServicesContext, SessionContext } from './contexts';

export const NO_ACCOUNT = { userId: null, email: null };

// Screens can outlive a session by a frame, so signed out there is still an engine to read.
const SIGNED_OUT_DATA = { account: NO_ACCOUNT, engine: createReadOnlyEngine() };

// By default react-query would hold a call back while offline. It should fail and say so.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

const FAILED_QUERIES = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** Refetches the mounted queries that failed when an outage ends. Returns the unsubscriber. */
function refetchOnReconnect(syncStatus, queryClient) {
  return syncStatus.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) queryClient.refetchQueries(FAILED_QUERIES);
  });
}

export function SessionProvider({ session, config, services, children }) {
  const account = useStore(session.store, (state) => state.account);
  const engine = useStore(session.store, (state) => state.engine);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const allServices = useMemo(() => ({ config, ...services }), [config, services]);
  const data = useMemo(() => (engine ? { account, engine } : SIGNED_OUT_DATA), [account, engine]);

  // One account's answers must not show to the next.
  useEffect(() => (account ? () => queryClient.clear() : undefined), [account, queryClient]);
  useEffect(() => refetchOnReconnect(data.engine.status, queryClient), [data.engine, queryClient]);

  return (
    <ServicesContext value={allServices}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <DataContext value={data}>{children}</DataContext>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}
