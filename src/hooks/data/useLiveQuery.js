import { use, useEffect, useState } from 'react';

import { createServiceError } from '../../services/firebase/errors';
import { useIsOnline } from '../sync/useIsOnline';
import { SessionContext } from './contexts';

const LOADING = { rows: [], isLoading: true, error: null };
const OFFLINE_ERROR = createServiceError({ code: 'unavailable', message: 'Query is offline' });

/**
 * Listens to a collection that is not in the device's copy, while the caller is mounted.
 * `query` is `{ path, where: [[field, operator, value]], orderBy: field | [field, direction],
 * limit }`, or null for none.
 */
export function useLiveQuery(query) {
  const { loadBackend } = use(SessionContext);
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const queryKey = query ? JSON.stringify(query) : null;

  useEffect(() => {
    if (!queryKey) return undefined;
    let hasServerRows = false;
    const report = (rows, error) => setResult({ queryKey, rows, error, isLoading: false });
    const onError = (error) => report([], error);

    function onChange({ rows, isFromCache }) {
      hasServerRows ||= !isFromCache;
      // Offline, a query succeeds from the cache, which can be empty or stale.
      report(rows, hasServerRows ? null : OFFLINE_ERROR);
    }

    const started = loadBackend().then(
      (backend) => backend.watchRows(JSON.parse(queryKey), { onChange, onError }),
      onError
    );
    return () => void started.then((stop) => stop?.());
  }, [loadBackend, queryKey, attemptCount]);

  const retry = () => setAttemptCount((count) => count + 1);
  if (!queryKey) return { ...LOADING, isLoading: false, retry };
  // Online, a repeated query reports its cached result before the server's, which is no outage.
  const isAwaitingServer = isOnline && result?.error === OFFLINE_ERROR;
  const isLoading = result?.queryKey !== queryKey || isAwaitingServer;
  return { ...(isLoading ? LOADING : result), retry };
}
