import { act } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/phone/renderScreen';
import { useLiveQuery } from './useLiveQuery';

async function renderCachedQuery() {
  const onResult = jest.fn();
  function Probe() {
    onResult(useLiveQuery({ path: 'webhooks' }));
    return null;
  }
  const { engine } = await renderScreen(Probe, { isFromCache: true });
  return { engine, onResult };
}

test('a cached result is still loading while online', async () => {
  const { onResult } = await renderCachedQuery();
  expect(onResult.mock.lastCall[0]).toMatchObject({ isLoading: true, error: null });
});

test('a cached result is a network error while offline', async () => {
  const { engine, onResult } = await renderCachedQuery();
  act(() => engine.status.setState({ isOnline: false }));
  expect(onResult.mock.lastCall[0]).toMatchObject({
    isLoading: false,
    error: { reason: 'network' },
  });
});
