import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { compareByCreation } from '../../../domain/compareByCreation';
import { getBurstAlert, getBurstKey } from '../../../domain/notifications/bursts';
import {
  setIconBadge,
  showSystemNotification,
} from '../../services/desktop/systemNotifications.web';
import { useRows } from '../data/useRows';
import { useOpenNotification } from '../notifications/useOpenNotification';
import { isUnread } from '../notifications/useUnreadCount';

/** Keeps the unread count on the app's icon, and raises each new notification on the desktop. */
export function useDesktopAlerts() {
  const unreadNotifications = useRows('notification', isUnread, compareByCreation);
  const openNotification = useOpenNotification();
  const [startTime] = useState(Date.now);
  const raisedIds = useRef(new Set());
  const burstCounts = useRef(new Map());

  const raiseNotification = useEffectEvent((notification) => {
    if (notification.createdAt < startTime || raisedIds.current.has(notification.id)) return;
    raisedIds.current.add(notification.id);

    const burstKey = getBurstKey(notification);
    const burstIndex = burstCounts.current.get(burstKey) ?? 0;
    if (burstKey) burstCounts.current.set(burstKey, burstIndex + 1);
    const alert = getBurstAlert(notification, burstIndex);
    if (alert) showSystemNotification(alert, () => openNotification(alert));
  });

  useEffect(() => {
    setIconBadge(unreadNotifications.length);
    for (const notification of unreadNotifications) raiseNotification(notification);
  }, [unreadNotifications]);

  useEffect(() => () => setIconBadge(0), []);
}
