import { useEffect, useState } from 'react';

/**
 * A component whose code is outside the start bundle. `importComponent` resolves to a module whose
 * only export is the component. `Fallback` shows until then, and a failed download is thrown to the
 * nearest error boundary. The result's `preload()` downloads the code ahead of its first use.
 *
 * React's `lazy` would hold the fallback for at least 300 ms, and never retries a failure.
 */
export function createLazyComponent(importComponent, Fallback) {
  let loadedComponent;

  async function loadComponent() {
    [loadedComponent] = Object.values(await importComponent());
    return { Component: loadedComponent };
  }

  function LazyComponent(props) {
    const [{ Component, error }, setResult] = useState({ Component: loadedComponent });

    useEffect(() => {
      if (!Component) loadComponent().then(setResult, (cause) => setResult({ error: cause }));
    }, [Component]);

    if (error) throw error;
    return Component ? <Component {...props} /> : <Fallback />;
  }

  // A failed download is tried again when the component mounts.
  LazyComponent.preload = () => loadComponent().catch(() => {});
  return LazyComponent;
}
