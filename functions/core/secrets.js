import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

// Secrets are 128 bits in lower-case hex, which survives URLs and mail addresses unchanged.
const SECRET_BYTES = 16;

export function createSecret() {
  return randomBytes(SECRET_BYTES).toString('hex');
}

export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/** A secret that can be shown again. Replacing the random `salt` rotates it. */
export function deriveSecret(serverKey, purpose, salt) {
  if (!serverKey) throw new Error('deriveSecret requires a non-empty serverKey');
  const digest = createHmac('sha256', serverKey).update(`${purpose}:${salt}`).digest();
  return digest.subarray(0, SECRET_BYTES).toString('hex');
}

/** Constant-time comparison. Hashing first makes the lengths equal. */
export function isSameSecret(actual, expected) {
  return timingSafeEqual(Buffer.from(hashSecret(actual)), Buffer.from(hashSecret(expected)));
}
