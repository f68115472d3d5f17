import { useMemo } from 'react';

import { buildUser, getDefaultDisplayName } from '../../../domain/users';
import { getDeviceCalendarSettings } from '../../services/deviceCalendarSettings';
import { useAccount } from './useAccount';
import { useRow } from './useRow';

function buildDefaultProfile({ userId, email, displayName }) {
  const name = displayName ?? getDefaultDisplayName(email ?? '');
  return buildUser({ id: userId, email, displayName: name, ...getDeviceCalendarSettings() }, 0);
}

/** The user's row, or the device's defaults before the first sync and on a client link. */
export function useProfile() {
  const account = useAccount();
  const user = useRow('user', account.userId);
  return useMemo(() => user ?? buildDefaultProfile(account), [user, account]);
}
