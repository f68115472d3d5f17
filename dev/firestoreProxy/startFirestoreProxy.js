// The Firestore emulator reruns every listener's query on each write, and never drops the listeners
// of a page that was closed, reloaded or cut off. After a few dozen page loads it stalls. This
// proxy takes the emulator's usual port, passes everything through, and removes those listeners.
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../addresses.js';
import { createListenChannel } from './listenChannel.js';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';
const SESSION_ID_PATTERN = /\["c","([^"]+)"/;

const channelsBySessionId = new Map();
// A stream that breaks is closed at both ends by `pipeline`, which is all that a proxy can do.
const ignoreError = () => {};

function openChannel(channelUrl, handshakeText) {
  const [, sessionId] = handshakeText.match(SESSION_ID_PATTERN);
  const onClosed = () => channelsBySessionId.delete(sessionId);
  const channel = createListenChannel({ channelUrl, sessionId, onClosed });
  channelsBySessionId.set(sessionId, channel);
  return channel;
}

async function forwardRequest(request, response) {
  const { method, headers } = request;
  const url = new URL(getServiceUrl('firestoreEmulator') + request.url);
  const channel = channelsBySessionId.get(url.searchParams.get('SID'));
  if (method === 'GET') channel?.watchPoll(response);

  const body = await buffer(request);
  const readForm = () => new URLSearchParams(body.toString());
  channel?.recordMessages(readForm());
  if (url.searchParams.get('TYPE') === 'terminate') await channel?.close();

  // The emulator routes a connection by its first request, so none is reused.
  const options = { method, headers: { ...headers, connection: 'close' }, agent: false };
  const emulatorRequest = http.request(url, options).on('error', ignoreError);
  const [reply] = await once(emulatorRequest.end(body), 'response');
  response.writeHead(reply.statusCode, reply.headers);

  const isHandshake =
    method === 'POST' && url.pathname.endsWith('/Listen/channel') && !url.searchParams.has('SID');
  if (!isHandshake) return pipeline(reply, response, ignoreError);
  const handshakeText = await text(reply);
  openChannel(url, handshakeText).recordMessages(readForm());
  response.end(handshakeText);
}

export function startFirestoreProxy({ host }) {
  const httpServer = http.createServer((request, response) =>
    forwardRequest(request, response).catch(() => response.destroy())
  );

  function routeConnection(socket) {
    const firstChunk = socket.read();
    if (!firstChunk) return;
    socket.unshift(firstChunk);
    if (!firstChunk.includes(HTTP2_PREFACE)) return httpServer.emit('connection', socket);
    // The server SDKs speak gRPC, which passes through untouched.
    const emulatorSocket = net.connect({
      port: PORTS.firestoreEmulator,
      host: LOOPBACK_HOST,
      noDelay: true,
    });
    pipeline(socket, emulatorSocket, socket, ignoreError);
  }

  const server = net.createServer({ noDelay: true }, (socket) => {
    socket.on('error', ignoreError).once('readable', () => routeConnection(socket));
  });
  return once(server.listen(PORTS.firestore, host), 'listening');
}
