import { isLive } from '../../../domain/tasks/states';
import { useCounts } from '../data/useCounts';

export const isUnread = (notification) => isLive(notification) && !notification.readAt;

const getReadState = (notification) => (isUnread(notification) ? 'unread' : 'read');

export function useUnreadCount() {
  return useCounts('notification', getReadState).unread ?? 0;
}
