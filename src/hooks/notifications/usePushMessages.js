import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pushMessageSchema } from '../../services/push';
import { useAccount } from '../data/useAccount';
import { useServices } from '../data/useServices';
import { useOpenNotification } from './useOpenNotification';

const BANNER_DURATION_MS = 8000;

/** Opens tapped pushes, and returns the latest foreground push for display in a banner. */
export function usePushMessages() {
  const { push } = useServices();
  const { userId } = useAccount();
  const openNotification = useOpenNotification();
  const [bannerMessage, setBannerMessage] = useState(null);

  function openMessage({ data }) {
    setBannerMessage(null);
    openNotification({ ...data, id: data.notificationId });
  }

  const handleMessage = useEffectEvent((payload) => {
    const message = pushMessageSchema.safeParse(payload).data;
    // The system tray can still hold a push for an account that has since signed out.
    if (message?.data.userId !== userId) return;
    if (message.wasTapped) openMessage(message);
    else setBannerMessage(message);
  });

  useEffect(() => push.onReceive((payload) => handleMessage(payload)), [push]);

  useEffect(() => {
    if (!bannerMessage) return undefined;
    AccessibilityInfo.announceForAccessibility(bannerMessage.title);
    const timer = setTimeout(() => setBannerMessage(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bannerMessage]);

  return { bannerMessage, openMessage, dismissBanner: () => setBannerMessage(null) };
}
