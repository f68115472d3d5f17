import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/phone/renderScreen';
import { Button } from '../../components/ui/Button';
import { runToastAction } from '../../services/toast';
import { useOperation } from './useOperation';

test('Retry runs the onSuccess that was passed to mutate', async () => {
  const onSuccess = jest.fn();
  function SaveButton() {
    const { mutate, status } = useOperation('teams.rename');
    return <Button label={status} onPress={() => mutate({}, { onSuccess })} />;
  }
  const operations = { 'teams.rename': jest.fn().mockRejectedValueOnce({ reason: 'network' }) };
  await renderScreen(SaveButton, { operations });
  fireEvent.press(screen.getByRole('button'));
  await screen.findByText('error');

  act(() => runToastAction('Retry'));

  await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(1));
});
