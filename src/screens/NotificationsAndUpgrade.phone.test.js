import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen, USER } from '../../test/support/phone/renderScreen';
import { PushHost } from '../components/Notifications/PushHost';
import { usePushStore } from '../store/pushStore';
import { NotificationsScreen } from './NotificationsScreen';
import { UpgradeScreen } from './UpgradeScreen';

const NOTIFICATION = {
  id: 'notification',
  userId: USER.id,
  type: 'assigned',
  taskId: 'task',
  projectId: 'launch',
  title: 'Ben assigned you “Book the room”',
  body: 'Launch',
  readAt: null,
  createdAt: 0,
};

describe('Notifications', () => {
  test.each([
    ['its task', NOTIFICATION, ['Task', { taskId: 'task' }]],
    [
      'the invitations',
      { ...NOTIFICATION, type: 'invite', taskId: null, projectId: 'other' },
      ['Invitations', undefined],
    ],
  ])('a tap opens %s', async (_name, notification, expectedRoute) => {
    const { onNavigate } = await renderScreen(NotificationsScreen, {
      rows: { notification: [notification] },
    });
    await act(async () => fireEvent.press(screen.getByText(NOTIFICATION.title)));
    expect(onNavigate).toHaveBeenCalledWith(...expectedRoute);
  });

  test('the show param selects the Unread tab', async () => {
    await renderScreen(NotificationsScreen, { params: { show: 'unread' } });
    expect(screen.getByRole('tab', { name: 'Unread' })).toBeSelected();
  });

  test('a denied permission links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    usePushStore.setState({ permission: 'denied' });
    await renderScreen(NotificationsScreen, { services: { push: {} } });
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
  });

  test('says that push is unavailable in a build without the service', async () => {
    usePushStore.setState({ permission: null });
    await renderScreen(NotificationsScreen);
    expect(screen.getByText('Push notifications aren’t available in this build')).toBeOnTheScreen();
  });
});

describe('PushHost', () => {
  async function receivePush(dataFields, { wasTapped }) {
    const push = {
      requestPermission: async () => 'granted',
      getToken: async () => null,
      onReceive: jest.fn(),
    };
    const { onNavigate } = await renderScreen(PushHost, { services: { push } });
    const [[handler]] = push.onReceive.mock.calls;
    const data = { ...NOTIFICATION, notificationId: NOTIFICATION.id, ...dataFields };
    act(() => handler({ ...NOTIFICATION, data, wasTapped }));
    return { onNavigate };
  }

  test('opens the list from a summary push', async () => {
    const { onNavigate } = await receivePush({ type: 'summary' }, { wasTapped: true });
    expect(onNavigate).toHaveBeenCalledWith('Notifications', undefined);
  });

  test.each([
    ['shows a push for the current account', USER.id, 1],
    ['ignores a push for another account', 'previous', 0],
  ])('%s', async (_name, userId, expectedCount) => {
    await receivePush({ userId }, { wasTapped: false });
    expect(screen.queryAllByText(NOTIFICATION.title)).toHaveLength(expectedCount);
  });

  test('unregisters the token of an account that has signed out', async () => {
    const registration = { token: 'token', userId: 'previous' };
    const unregisterToken = jest.fn();
    usePushStore.setState({ registration });
    const operations = { 'notifications.unregisterToken': unregisterToken };
    await renderScreen(PushHost, { isSignedIn: false, services: { push: {} }, operations });
    expect(unregisterToken).toHaveBeenCalledWith(registration);
  });
});

describe('Upgrade', () => {
  const billing = {
    getOffers: async () => [{ id: 'monthly', period: 'month', price: '9,99 €' }],
    purchase: async () => ({ status: 'purchased', receipt: 'new' }),
    restore: async () => ({ receipt: 'restored' }),
  };

  const renderUpgrade = (redeemReceipt) =>
    renderScreen(UpgradeScreen, {
      services: { billing },
      operations: { 'billing.redeemReceipt': redeemReceipt },
    });

  test.each([
    ['Subscribe for 9,99 € a month', 'new'],
    ['Restore purchase', 'restored'],
  ])('%s sends the receipt to the server', async (name, receipt) => {
    const redeemReceipt = jest.fn();
    await renderUpgrade(redeemReceipt);
    fireEvent.press(await screen.findByRole('button', { name }));
    await waitFor(() => expect(redeemReceipt).toHaveBeenCalledWith({ receipt }));
  });

  test.each([
    ['network', /Your payment went through/],
    ['receipt_in_use', /belongs to another Fourmost account/],
  ])('explains a redemption that fails with %s', async (reason, expectedMessage) => {
    await renderUpgrade(jest.fn().mockRejectedValue({ reason }));
    fireEvent.press(await screen.findByRole('button', { name: /^Subscribe/ }));
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says that purchases are unavailable in a build without the service', async () => {
    await renderScreen(UpgradeScreen);
    expect(screen.getByText('Purchases aren’t available in this build.')).toBeOnTheScreen();
  });
});
