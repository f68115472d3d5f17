import { use, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { followClientLink } from '../../sync/followClientLink';
import { createReadOnlyEngine } from '../../sync/readOnlyEngine';
import { DataContext, SessionContext } from './contexts';
import { NO_ACCOUNT } from './SessionProvider';
import { useServices } from './useServices';

/**
 * Runs the data hooks below it on a client link's project, read-only. Mount one for each token.
 * `onClosed(error)` is called when the link is revoked, Pro lapses or signing in fails.
 */
export function ClientSessionProvider({
  token,
  projectId,
  includesDiscussion,
  onClosed,
  children,
}) {
  const { config } = useServices();
  const [data] = useState(() => ({
    account: { ...NO_ACCOUNT, isClient: true, includesDiscussion },
    engine: createReadOnlyEngine(),
  }));
  const reportClosed = useEffectEvent(onClosed);
  const appSession = use(SessionContext);
  const [remote, setRemote] = useState(null);
  const session = useMemo(
    () => ({
      ...appSession,
      callOperation: remote?.callOperation,
      loadBackend: async () => remote,
    }),
    [appSession, remote]
  );

  useEffect(() => {
    const link = { token, projectId };
    return followClientLink(link, {
      config,
      engine: data.engine,
      onConnected: setRemote,
      onClosed: (error) => reportClosed(error),
    });
  }, [config, data, token, projectId]);

  return (
    <SessionContext value={session}>
      <DataContext value={data}>{children}</DataContext>
    </SessionContext>
  );
}
