import { useTranslation } from 'react-i18next';

import { authenticateDeviceOwner, IS_BIOMETRIC_LOCK_SUPPORTED } from '../../services/biometrics';
import { showToast } from '../../services/toast';
import { useAppLockStore } from '../../store/appLockStore';

/** Both enabling and disabling the lock require the device's owner. */
export function useAppLockSetting() {
  const { t } = useTranslation('settings');
  const isEnabled = useAppLockStore((state) => state.isEnabled);

  async function setIsEnabled(shouldEnable) {
    const outcome = await authenticateDeviceOwner(t('lock.confirm'));
    if (outcome === 'denied') return;
    if (outcome === 'unavailable' && shouldEnable) showToast({ message: t('lock.unavailable') });
    else useAppLockStore.setState({ isEnabled: shouldEnable });
  }

  return { isSupported: IS_BIOMETRIC_LOCK_SUPPORTED, isEnabled, setIsEnabled };
}
