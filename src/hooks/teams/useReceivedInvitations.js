import { keepPreviousData } from '@tanstack/react-query';

import { isLive } from '../../../domain/tasks/states';
import { useOperationQuery } from '../data/useOperationQuery';
import { useRows } from '../data/useRows';
import { useSyncStatus } from '../data/useSyncStatus';

export const RECEIVED_INVITATIONS_OPERATION = 'invitations.listReceived';

const isLiveInvite = (notification) => notification.type === 'invite' && isLive(notification);

/** The open invitations to the user's verified address, as a react-query query. */
export function useReceivedInvitations() {
  // The first sync has priority, and is what creates a new user's account.
  const isSyncSettled = useSyncStatus(({ isCurrent, isOnline }) => isCurrent || !isOnline);
  // The server ignores these ids. They are in the query key so that a new invitation refetches.
  const notificationIds = useRows('notification', isLiveInvite).map(({ id }) => id);
  const options = { enabled: isSyncSettled, placeholderData: keepPreviousData };
  return useOperationQuery(RECEIVED_INVITATIONS_OPERATION, { notificationIds }, options);
}
