import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'local-file-store';

const signText = (text) => createHmac('sha256', SIGNING_KEY).update(text).digest('base64url');

/** Builds a mirror URL that allows what `grant` says: `{ method, key, expiresAt, ... }`. */
export function buildSignedUrl(mirrorUrl, grant) {
  const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
  const fileName = encodeURIComponent(grant.fileName ?? grant.key);
  return `${mirrorUrl}/${payload}/${signText(payload)}/${fileName}`;
}

/** Returns the grant in `request`'s URL, or null if it is altered, expired or for another method. */
export function readGrant(request, now) {
  const [, payload, signature] = request.url.split('/');
  if (!payload || signature !== signText(payload)) return null;
  const grant = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return grant.method === request.method && grant.expiresAt > now ? grant : null;
}
