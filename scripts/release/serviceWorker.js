import path from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes a service worker that stores the web build in `directory`, so that it starts offline. */
export async function writeServiceWorker(directory) {
  const { warnings } = await generateSW({
    swDest: path.join(directory, 'service-worker.js'),
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // Replaces the default, which would skip the fonts under assets/node_modules/.
    globIgnores: ['_expo/static/js/{ios,android}/**'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/\.well-known\//],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
