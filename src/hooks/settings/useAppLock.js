import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { authenticateDeviceOwner } from '../../services/biometrics';
import { useAppLockStore } from '../../store/appLockStore';

// On Android a file picker or a share sheet also puts the app in the background.
export const LOCK_TIMEOUT_MS = 30_000;

/** With the lock enabled, the app locks at launch and after `LOCK_TIMEOUT_MS` in the background. */
export function useAppLock() {
  const { t } = useTranslation('settings');
  const { onFinishHydration, hasHydrated } = useAppLockStore.persist;
  const isSettingLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [isActive, setIsActive] = useState(true);
  const isLocked = isEnabled && !isAuthenticated;

  // Enabling the lock has its own prompt, so it must not lock the app as well.
  if (isSettingLoaded && !isEnabled && !isAuthenticated) setIsAuthenticated(true);

  // 'unavailable' unlocks too: only the device's owner can have removed its passcode.
  const unlockApp = useCallback(
    () =>
      authenticateDeviceOwner(t('lock.prompt')).then((outcome) =>
        setIsAuthenticated(outcome !== 'denied')
      ),
    [t]
  );

  useEffect(() => {
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsActive(appState === 'active');
      if (appState === 'background') backgroundedAt ??= Date.now();
      if (appState !== 'active' || backgroundedAt === null) return;
      // The absolute value also covers a clock that was set back.
      if (Math.abs(Date.now() - backgroundedAt) >= LOCK_TIMEOUT_MS) setIsAuthenticated(false);
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    unlockApp();
  }, [isLocked, unlockApp]);

  return {
    isCovered: !isSettingLoaded || isLocked || (isEnabled && !isActive),
    isLocked,
    unlockApp,
  };
}
