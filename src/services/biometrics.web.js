export const IS_BIOMETRIC_LOCK_SUPPORTED = false;

export async function authenticateDeviceOwner() {
  return 'unavailable';
}
