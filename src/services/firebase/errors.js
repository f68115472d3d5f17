// One reason covers every wrong credential, so that sign-in does not reveal who has an account.
const REASONS_BY_CODE = {
  'invalid-credential': 'wrong_credentials',
  'wrong-password': 'wrong_credentials',
  'missing-password': 'wrong_credentials',
  'user-not-found': 'wrong_credentials',
  'user-disabled': 'wrong_credentials',
  'email-already-in-use': 'email_in_use',
  'weak-password': 'weak_password',
  'password-does-not-meet-requirements': 'weak_password',
  'invalid-email': 'invalid_email',
  'too-many-requests': 'too_many_requests',
  'permission-denied': 'no_access',
  'network-request-failed': 'network',
  'deadline-exceeded': 'network',
  unavailable: 'network',
  // The SDK reports a dropped callable request with this code.
  internal: 'network',
};

/** An error with a `code` that has no SDK prefix, a `reason` for `describeError`, and `details`. */
export function createServiceError({ code: sdkCode = 'unknown', message, details }) {
  const code = String(sdkCode).split('/').pop();
  const reason = details?.reason ?? REASONS_BY_CODE[code] ?? 'unknown';
  return Object.assign(new Error(message), { code, reason, details: details ?? {} });
}

export function throwServiceError(error) {
  throw createServiceError(error);
}
