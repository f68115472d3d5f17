import { act, screen } from '@testing-library/react-native';

import { renderScreen, USER } from '../../test/support/phone/renderScreen';
import { Text } from '../components/ui/Text';
import { useSignOut } from './useSignOut';

jest.mock('./attachments/useQueuedUploads', () => ({
  useQueuedUploads: () => [{ id: 'first' }, { id: 'second' }],
}));

function SignOutWarning() {
  return <Text>{useSignOut().confirmSheetProps.message}</Text>;
}

test('the warning counts unsent edits and queued uploads separately', async () => {
  const { engine } = await renderScreen(SignOutWarning);
  await act(async () => engine.update('user', USER.id, { weekStart: 0 }));
  expect(
    await screen.findByText(/^1 edit hasn’t been sent\. 2 files haven’t been uploaded\./)
  ).toBeOnTheScreen();
});
