import { buildUser, getDefaultDisplayName } from '../../../domain/users';
import { getDeviceCalendarSettings } from '../../services/deviceCalendarSettings';
import { useAccount } from './useAccount';
import { useRow } from './useRow';

// Reading the device's locale builds several Intl objects, and every task row needs the profile.
const defaultProfiles = new WeakMap();

function buildDefaultProfile({ userId, email, displayName }) {
  const name = displayName ?? getDefaultDisplayName(email ?? '');
  return buildUser({ id: userId, email, displayName: name, ...getDeviceCalendarSettings() }, 0);
}

function getDefaultProfile(account) {
  if (!defaultProfiles.has(account)) defaultProfiles.set(account, buildDefaultProfile(account));
  return defaultProfiles.get(account);
}

/** The user's row, or the device's defaults before the first sync and on a client link. */
export function useProfile() {
  const account = useAccount();
  return useRow('user', account.userId) ?? getDefaultProfile(account);
}
