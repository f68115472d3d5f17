import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const IS_BIOMETRIC_LOCK_SUPPORTED = true;

/**
 * Prompts for biometrics, with the device's passcode as the fallback.
 * Resolves to 'granted', 'denied', or 'unavailable' on a device that has neither.
 */
export async function authenticateDeviceOwner(promptMessage) {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'granted' : 'denied';
}
