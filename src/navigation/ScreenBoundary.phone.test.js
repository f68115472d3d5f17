import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/support/phone/renderScreen';
import { renderScreenLayout } from './screenElements';

function CrashingScreen() {
  throw new Error('Render failed');
}

test('a crashed screen that covers the tabs can be closed', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigation = { goBack: jest.fn() };
  const layoutProps = { route: { name: 'Task' }, navigation, children: <CrashingScreen /> };
  const TaskLayout = () => renderScreenLayout(layoutProps);
  await renderScreen(TaskLayout);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(navigation.goBack).toHaveBeenCalledTimes(1);
});
