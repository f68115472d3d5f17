import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import escapeHtml from 'escape-html';
import { WebSocketServer } from 'ws';

import { createStandInApp, renderPage, startListening } from '../standInServer.js';

const TRAY_SIZE = 200;
const TRAY_REFRESH_SECONDS = 2;

function renderTray(tray, appUrl) {
  const items = tray.map(
    ({ id, message }) => `<article>
      <a href="${escapeHtml(appUrl)}/?push=${id}">${escapeHtml(message.title)}</a>
      <div>${escapeHtml(message.body)}</div></article>`
  );
  const introduction =
    '<p>Pushes that arrived while the app was closed. Open one to launch it.</p>';
  return renderPage('Notification tray', introduction + items.join(''));
}

/**
 * The stand-in for a push service. It forwards a message to the device's open sockets, or stores it
 * in a tray page when the app is closed.
 */
export function startPushRelay({ host, port, appUrl }) {
  const app = createStandInApp();
  const server = createServer(app);
  const socketServer = new WebSocketServer({ server });
  const tokenBySocket = new Map();
  const tray = [];

  socketServer.on('connection', (socket, request) => {
    tokenBySocket.set(socket, request.url.slice(1));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => tokenBySocket.delete(socket));
  });

  function listSockets(token) {
    return [...tokenBySocket.keys()].filter((socket) => tokenBySocket.get(socket) === token);
  }

  function deliverMessage(token, message) {
    const sockets = listSockets(token);
    sockets.forEach((socket) => socket.send(JSON.stringify(message)));
    if (sockets.length > 0) return;
    tray.unshift({ id: randomUUID(), token, message });
    tray.splice(TRAY_SIZE);
  }

  app.get('/', (_request, response) =>
    response.set('Refresh', TRAY_REFRESH_SECONDS).send(renderTray(tray, appUrl))
  );

  app.post('/send', ({ body }, response) => {
    body.tokens.forEach((token) => deliverMessage(token, body.message));
    response.json({ invalidTokens: [] });
  });

  app.post('/wait-for-connection', async ({ body }, response) => {
    while (listSockets(body.token).length === 0) await once(socketServer, 'connection');
    response.json({});
  });

  app.post('/wait-for-disconnection', async ({ body }, response) => {
    const waitForClose = (socket) => new Promise((resolve) => socket.on('close', resolve));
    await Promise.all(listSockets(body.token).map(waitForClose));
    response.json({});
  });

  app.post('/open', ({ body }, response) => {
    const index = tray.findIndex(({ id, token }) => id === body.id && token === body.token);
    response.json(index === -1 ? null : tray.splice(index, 1)[0].message);
  });

  return startListening(server, { host, port });
}
