import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useDeferredValue, useEffect } from 'react';

import { ALL_PROJECTS } from '../../sync/localValues';
import { useCallOperation } from '../data/useCallOperation';
import { useEngine } from '../data/useEngine';
import { useIsOnline } from '../sync/useIsOnline';

const REFRESH_DEBOUNCE_MS = 1000;

function getFailure(isOnline, error) {
  if (!isOnline) return 'offline';
  return error ? 'failed' : null;
}

function useRefreshOnTaskChange(refetch, isEnabled) {
  const { view } = useEngine();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const refresh = debounce(() => refetch(), REFRESH_DEBOUNCE_MS);
    const unsubscribe = view.subscribe((entity) => entity === 'task' && refresh());
    return () => {
      unsubscribe();
      refresh.cancel();
    };
  }, [view, refetch, isEnabled]);
}

/**
 * Fetches a report while its screen is focused, and stores the last one per unit and project.
 * The stored report is returned while its period loads, and for any period on a `failure`.
 */
export function useReportQuery(operation, input) {
  const { local } = useEngine();
  const callOperation = useCallOperation();
  const isOnline = useIsOnline();
  // Deferred, so that re-rendering this screen does not delay the one that opens over it.
  const isEnabled = useDeferredValue(useIsFocused()) && isOnline;
  const storageKey = `${operation}/${input.unit}`;
  const storageScope = { projectId: input.projectId ?? ALL_PROJECTS };

  const {
    data: fetched,
    error,
    refetch,
  } = useQuery({
    queryKey: [operation, input],
    enabled: isEnabled,
    async queryFn() {
      const report = await callOperation(operation, input);
      // Full storage loses only the offline copy.
      await local.set(storageKey, report, storageScope).catch(() => {});
      return report;
    },
  });
  const { data: stored } = useQuery({
    queryKey: ['storedReport', operation, input],
    queryFn: async () => (await local.get(storageKey, storageScope)) ?? null,
  });
  useRefreshOnTaskChange(refetch, isEnabled);

  const failure = getFailure(isOnline, error);
  const isStoredUsable = failure !== null || stored?.period.firstDay === input.day;
  return { report: fetched ?? (isStoredUsable ? stored : null), failure, error, reload: refetch };
}
