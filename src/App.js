import { useEffect, useState } from 'react';

import { SessionProvider } from './hooks/data/SessionProvider';
import { AppShell } from './navigation/AppShell';
import { watchConnectivity } from './services/connectivity';
// Hydration is asynchronous. Started on first use, it would render a screen with the defaults first.
import './store/matrixStore';
import './store/reportStore';
import { createAppSession } from './sync/createAppSession';

/** `services` holds any of `billing`, `push` and `fileStore`. */
export function App({ config, services }) {
  const [session] = useState(() => createAppSession(config, services));

  useEffect(() => {
    session.start();
    const stopWatching = watchConnectivity(session.reconnect);
    return () => {
      stopWatching();
      session.stop();
    };
  }, [session]);

  return (
    <SessionProvider session={session} config={config} services={services}>
      <AppShell />
    </SessionProvider>
  );
}
