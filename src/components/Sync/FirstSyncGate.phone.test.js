import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/phone/renderScreen';
import { Text } from '../ui/Text';
import { FirstSyncGate } from './FirstSyncGate';

function GatedText() {
  return (
    <FirstSyncGate>
      <Text>Nothing due</Text>
    </FirstSyncGate>
  );
}

const goOffline = (engine) => act(async () => engine.status.setState({ isOnline: false }));

test('shows a skeleton during the first sync', async () => {
  await renderScreen(GatedText, { rows: { user: [] } });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('says that the work is elsewhere when offline before the first sync', async () => {
  const { engine } = await renderScreen(GatedText, { rows: { user: [] } });
  await goOffline(engine);
  expect(screen.getByText('Your work hasn’t loaded')).toBeOnTheScreen();
});

test('shows its children when offline after the first sync', async () => {
  const { engine } = await renderScreen(GatedText);
  await goOffline(engine);
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
});
