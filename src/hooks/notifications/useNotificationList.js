import { useNavigation, useRoute } from '@react-navigation/native';

import { isLive } from '../../../domain/tasks/states';
import { useEngine } from '../data/useEngine';
import { useRows } from '../data/useRows';
import { useIsLoadingAccount } from '../sync/useIsLoadingAccount';
import { isUnread, useUnreadCount } from './useUnreadCount';

const FILTERS = { all: isLive, unread: isUnread };

const compareNewestFirst = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);

/** The filter lives in the screen's `show` param, so a reload keeps it. */
export function useNotificationList() {
  const engine = useEngine();
  const navigation = useNavigation();
  const filter = useRoute().params?.show === 'unread' ? 'unread' : 'all';
  const setFilter = (show) => navigation.setParams({ show });
  const notifications = useRows('notification', FILTERS[filter], compareNewestFirst);
  const unreadCount = useUnreadCount();
  const isLoading = useIsLoadingAccount() && notifications.length === 0;

  function markAllRead() {
    const fields = { readAt: Date.now() };
    const unread = engine.getRows('notification').filter(isUnread);
    engine.updateMany(
      'notification',
      unread.map(({ id }) => ({ id, fields }))
    );
  }

  return { notifications, unreadCount, isLoading, filter, setFilter, markAllRead };
}
