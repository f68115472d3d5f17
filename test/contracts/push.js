import { pushMessageSchema } from '../../src/services/push.js';

const MESSAGE = {
  title: 'Ana assigned you “Łódź <b>”',
  body: 'Launch',
  data: {
    notificationId: 'notification',
    userId: 'ben',
    type: 'assigned',
    taskId: 'task',
    projectId: 'launch',
  },
};

function receiveNextMessage(push) {
  return new Promise((resolve) => {
    const unsubscribe = push.onReceive((message) => {
      unsubscribe();
      resolve(pushMessageSchema.parse(message));
    });
  });
}

/**
 * Declares the tests that a Push and PushSender pair must pass. `driver` controls the platform:
 * - `sender`: the PushSender.
 * - `installApp({ permission })`: a Push on a new device whose user answers with `permission`.
 * - `waitUntilReachable(token)`: resolves once a subscribed device can receive.
 * - `launchFromNotification(push)`: taps the device's latest notification; resolves to the new Push.
 */
export function describePushContract(getDriver) {
  describe('Push contract', () => {
    async function installPermittedApp() {
      const push = getDriver().installApp({ permission: 'granted' });
      expect(await push.requestPermission()).toBe('granted');
      return { push, token: await push.getToken() };
    }

    test('has no token when permission is denied', async () => {
      const push = getDriver().installApp({ permission: 'denied' });
      expect(await push.requestPermission()).toBe('denied');
      expect(await push.getToken()).toBeNull();
    });

    test('keeps one token per device', async () => {
      const [first, second] = [await installPermittedApp(), await installPermittedApp()];
      expect(await first.push.getToken()).toBe(first.token);
      expect(second.token).not.toBe(first.token);
    });

    test('delivers a message to an app in the foreground', async () => {
      const { push, token } = await installPermittedApp();
      const received = receiveNextMessage(push);
      await getDriver().waitUntilReachable(token);

      expect(await getDriver().sender.send([token], MESSAGE)).toEqual({ invalidTokens: [] });
      expect(await received).toEqual({ ...MESSAGE, wasTapped: false });
    });

    test('delivers the tap that launched the app', async () => {
      const { push, token } = await installPermittedApp();
      await getDriver().sender.send([token], MESSAGE);

      const launchedPush = await getDriver().launchFromNotification(push);
      expect(await receiveNextMessage(launchedPush)).toEqual({ ...MESSAGE, wasTapped: true });
    });
  });
}
