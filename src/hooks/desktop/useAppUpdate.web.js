import { useEffect, useState } from 'react';

import { watchForUpdates } from '../../services/desktop/updates.web';
import { useServices } from '../data/useServices';
import { useSyncStatus } from '../data/useSyncStatus';

const areEditsStored = (status) => status.unsavedCount === 0;

export function useAppUpdate() {
  const { serviceWorkerUrl } = useServices().config;
  const canReload = useSyncStatus(areEditsStored);
  const [update, setUpdate] = useState(null);

  useEffect(() => {
    if (!serviceWorkerUrl) return undefined;
    return watchForUpdates(serviceWorkerUrl, (apply) => setUpdate({ apply, isAccepted: false }));
  }, [serviceWorkerUrl]);

  // Stored edits survive the reload, sent or not. An edit that is only in memory would be lost.
  useEffect(() => {
    if (update?.isAccepted && canReload) update.apply();
  }, [update, canReload]);

  return {
    isAvailable: update !== null,
    isAccepted: Boolean(update?.isAccepted),
    acceptUpdate: () => setUpdate({ ...update, isAccepted: true }),
    dismissUpdate: () => setUpdate(null),
  };
}
