import { BURST_WINDOW_MS, getBurstAlert, getBurstKey } from './bursts.js';

const NOTIFICATION = { id: 'first', userId: 'ana', type: 'assigned', createdAt: 0 };

test('200 notifications give three alerts and a summary', () => {
  const alerts = Array.from({ length: 200 }, (_, index) => getBurstAlert(NOTIFICATION, index));
  const alertTypes = alerts.filter(Boolean).map(({ type }) => type);
  expect(alertTypes).toEqual(['assigned', 'assigned', 'assigned', 'summary']);
});

test.each([{ userId: 'ben' }, { type: 'overdue' }, { createdAt: BURST_WINDOW_MS }])(
  'a notification with %j is in another burst',
  (fields) => {
    expect(getBurstKey({ ...NOTIFICATION, ...fields })).not.toBe(getBurstKey(NOTIFICATION));
  }
);

test.each(['comment', 'invite'])('type %s forms no bursts', (type) => {
  expect(getBurstKey({ ...NOTIFICATION, type })).toBeNull();
});
