import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/phone/renderScreen';
import { ToastHost } from './ToastHost';

test('before the first toast, the host holds nothing that could take the focus', async () => {
  await renderScreen(ToastHost);

  expect(screen.getByTestId('toastAnimatedContainer')).toBeEmptyElement();
});
