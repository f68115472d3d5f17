import { usePushStore } from '../../store/pushStore';
import { useCallOperation } from '../data/useCallOperation';
import { useServices } from '../data/useServices';
import { useResumableJob } from '../useResumableJob';

/** Requests permission and binds this device's token to `userId`. */
export function usePushRegistration(userId) {
  const { push } = useServices();
  const callOperation = useCallOperation();

  useResumableJob(async function registerPushToken() {
    const { setPermission, setRegistration } = usePushStore.getState();
    setPermission(await push.requestPermission());
    const token = await push.getToken();
    if (!token) return;
    setRegistration({ token, userId });
    await callOperation('notifications.registerToken', { token });
  });
}

/** Removes `registration`, whose account has signed out of this device. */
export function usePushUnregistration(registration) {
  const callOperation = useCallOperation();

  useResumableJob(async function unregisterPushToken() {
    await callOperation('notifications.unregisterToken', registration);
    const state = usePushStore.getState();
    if (state.registration === registration) state.setRegistration(null);
  });
}
