import { useEffect, useEffectEvent } from 'react';

import { watchConnectivity } from '../services/connectivity';

/**
 * Runs the idempotent, async `runJob` on mount and whenever the network or the app comes back.
 * A failure is not shown to the user, because the next run repeats the work.
 */
export function useResumableJob(runJob) {
  const startJob = useEffectEvent(() => {
    runJob().catch((error) => {
      if (error.reason !== 'network') console.warn(`Background job ${runJob.name} failed`, error);
    });
  });

  useEffect(() => {
    startJob();
    return watchConnectivity(() => startJob());
  }, []);
}
