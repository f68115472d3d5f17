import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../domain/days';
import { renderScreen, TEAM } from '../../../test/support/phone/renderScreen';
import { DesktopSection } from './DesktopSection';

test('opens Upgrade on the free plan', async () => {
  const { onNavigate } = await renderScreen(DesktopSection);

  fireEvent.press(screen.getByText('Desktop app'));

  expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'desktop' });
});

test('shows the address to install from on Pro', async () => {
  const team = { ...TEAM, plan: 'pro', proExpiresAt: Date.now() + DAY_MS };
  await renderScreen(DesktopSection, { rows: { team: [team] } });

  fireEvent.press(screen.getByText('Desktop app'));

  expect(await screen.findByText('https://app.example.test')).toBeOnTheScreen();
});
