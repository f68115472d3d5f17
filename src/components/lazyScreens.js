import { lazy, useState } from 'react';

const loaders = [];

/**
 * A route's `getComponent` for a screen outside the start bundle.
 * `importScreen` resolves to a module whose only export is the screen.
 */
export function loadLazily(importScreen) {
  let LoadedScreen;
  async function load() {
    [LoadedScreen] = Object.values(await importScreen());
    return { default: LoadedScreen };
  }
  const SuspendingScreen = lazy(load);
  loaders.push(load);

  // Suspending shows the fallback for at least 300 ms, so a preloaded screen bypasses `lazy`.
  function LazyScreen(props) {
    const [Screen] = useState(() => LoadedScreen ?? SuspendingScreen);
    return <Screen {...props} />;
  }
  return () => LazyScreen;
}

/** Loads every lazy screen in idle time, so that each opens at once, and offline too. */
export async function preloadScreens() {
  for (const load of loaders) {
    await new Promise((resolve) => setTimeout(resolve));
    // A failed download is tried again when the screen is opened.
    await load().catch(() => {});
  }
}
