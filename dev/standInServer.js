import { once } from 'node:events';

import cors from 'cors';
import escapeHtml from 'escape-html';
import express from 'express';

const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  article { margin: 0.75rem 0; padding: 0.75rem 1rem; border: 1px solid GrayText; border-radius: 1rem; }
  button, select { min-height: 44px; padding: 0 1rem; font: inherit; }`;

export function createStandInApp() {
  return express().use(cors(), express.json({ limit: '1mb' }), express.urlencoded());
}

/** Wraps `bodyHtml`, which the caller has escaped, in a control page. */
export function renderPage(title, bodyHtml) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title><style>${PAGE_STYLE}</style>
    <h1>${escapeHtml(title)}</h1>${bodyHtml}</html>`;
}

/** Starts the HTTP `server`. Port 0 selects a free port. */
export async function startListening(server, { host = '127.0.0.1', port }) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      // closeAllConnections does not close upgraded sockets.
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
