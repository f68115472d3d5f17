import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { copyPublicDirectory, exportApp } from '../../dev/launcher/expo.js';
import { isPortInUse } from '../../dev/launcher/ports.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';

export const DEV_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export async function isBackendRunning() {
  return (await isPortInUse(PORTS.functions)) && isPortInUse(PORTS.inbox);
}

/** Starts empty emulators and the stand-in servers, unless `npm run dev` is running them. */
export async function ensureBackend() {
  if (await isBackendRunning()) return;
  const { startBackend } = await import('../../dev/launcher/backend.js');
  await startBackend();
}

/** Writes an optimized web build of the development entry to DEV_BUILD_DIRECTORY. */
export async function exportDevBuild() {
  await copyPublicDirectory();
  await exportApp({
    projectDirectory: 'dev',
    platform: 'web',
    outputDirectory: DEV_BUILD_DIRECTORY,
  });
}

/** Serves a single-page app from `directory`. Port 0 selects a free port. */
export async function serveDirectory(directory, { port = 0, headers = {} } = {}) {
  const setHeaders = (response) => response.setHeaders(new Headers(headers));
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true, setHeaders }));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Builds and serves the web app, unless `npm run dev` is serving it. Returns Playwright's `env`. */
export async function ensureApp() {
  if (await isPortInUse(PORTS.app)) return { DEV_SERVER_RUN_ID: String(process.pid) };
  await exportDevBuild();
  await serveDirectory(DEV_BUILD_DIRECTORY, { port: PORTS.app });
  return {};
}
