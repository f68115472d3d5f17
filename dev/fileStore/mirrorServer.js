import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { isSafeToDisplay } from '../../domain/attachments.js';
import { createDiskFileStore, getFilePath } from './diskFileStore.js';
import { readGrant } from './signedUrls.js';

export const FILE_MIRROR_PORT = 9310;

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, PUT'],
  ['Access-Control-Allow-Headers', 'Content-Type'],
]);

function formatDisposition({ fileName, mimeType }) {
  const type = isSafeToDisplay(mimeType) ? 'inline' : 'attachment';
  const encodedName = encodeURIComponent(fileName).replaceAll("'", '%27');
  return `${type}; filename*=UTF-8''${encodedName}`;
}

/** Serves the signed upload and download URLs of the disk file store in `directory`. */
export async function startMirrorServer({
  directory,
  host = '127.0.0.1',
  port = FILE_MIRROR_PORT,
}) {
  const fileStore = createDiskFileStore({ directory });

  async function receiveFile(grant, request, response) {
    if (Number(request.headers['content-length']) !== grant.sizeBytes) {
      return response.writeHead(400).end('Content-Length differs from the reserved size');
    }
    await fileStore.put(grant.key, await buffer(request));
    return response.writeHead(204).end();
  }

  async function sendFile(grant, response) {
    const sizeBytes = await fileStore.measure(grant.key);
    if (sizeBytes === null) return response.writeHead(404).end('This file was removed.');
    response.writeHead(200, {
      'Content-Type': grant.mimeType,
      'Content-Length': sizeBytes,
      'Content-Disposition': formatDisposition(grant),
      'X-Content-Type-Options': 'nosniff',
    });
    return pipeline(createReadStream(getFilePath(directory, grant.key)), response);
  }

  async function handleRequest(request, response) {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') return response.writeHead(204).end();
    const grant = readGrant(request, Date.now());
    if (!grant) return response.writeHead(403).end('This link has expired.');
    return grant.method === 'PUT'
      ? receiveFile(grant, request, response)
      : sendFile(grant, response);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
