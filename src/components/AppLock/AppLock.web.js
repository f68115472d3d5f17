/** Browsers have no biometric lock. */
export function AppLock() {
  return null;
}
