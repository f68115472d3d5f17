import { getIntegrationId } from '../../domain/integrations/records.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { createSecret, deriveSecret, hashSecret } from '../core/secrets.js';

function getIntegrationPath({ userId, kind, projectId }) {
  return `integrations/${getIntegrationId(userId, kind, projectId)}`;
}

/** The secret of an enabled integration, or null. `target` is `{ userId, kind, projectId? }`. */
export async function readSecret(target, { serverKey }) {
  const integration = await readRow(getIntegrationPath(target));
  return integration?.enabled ? deriveSecret(serverKey, target.kind, integration.salt) : null;
}

/** Enables `target` with a new secret, which invalidates any earlier one. */
export async function issueSecret(target, { serverKey }, now) {
  const salt = createSecret();
  const secret = deriveSecret(serverKey, target.kind, salt);
  await db.doc(getIntegrationPath(target)).set(
    stampFields({
      userId: target.userId,
      kind: target.kind,
      projectId: target.projectId ?? null,
      enabled: true,
      salt,
      secretHash: hashSecret(secret),
      createdAt: now,
    })
  );
  return secret;
}

export async function removeIntegration(target) {
  await db.doc(getIntegrationPath(target)).delete();
}

export function queryBySecret(kind, secret) {
  return db
    .collection('integrations')
    .where('kind', '==', kind)
    .where('secretHash', '==', hashSecret(secret));
}

/** Returns `{ integration, user }` for a valid `secret`, or undefined. */
export async function findBySecret(kind, secret) {
  const [integration] = await readRows(queryBySecret(kind, secret).limit(1));
  const user = integration?.enabled && (await readRow(`users/${integration.userId}`));
  return user ? { integration, user } : undefined;
}
