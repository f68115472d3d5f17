import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/support/phone/renderScreen';
import { CoachingScreen } from './CoachingScreen';
import { IntegrationScreen } from './IntegrationScreen';
import { IntegrationsScreen } from './IntegrationsScreen';
import { PersonScreen } from './PersonScreen';
import { ReportsScreen } from './ReportsScreen';
import { TeamScreen } from './TeamScreen';
import { UpgradeScreen } from './UpgradeScreen';
import { WeeklyReviewScreen } from './WeeklyReviewScreen';

const EMPTY_COPY = { user: [], team: [], project: [] };

async function renderUnsynced(Screen, options) {
  const { engine } = await renderScreen(Screen, { rows: EMPTY_COPY, ...options });
  await act(async () => engine.status.setState({ isOnline: false, isCurrent: false }));
}

describe('offline before the first sync', () => {
  test.each([
    ['Coaching', CoachingScreen, {}],
    ['Weekly review', WeeklyReviewScreen, {}],
    ['Team', TeamScreen, { teamId: 'studio' }],
    ['Person', PersonScreen, { userId: 'ben' }],
    ['Integration', IntegrationScreen, { topic: 'slack' }],
  ])('%s says that the account has not loaded', async (_name, Screen, params) => {
    await renderUnsynced(Screen, { params });
    expect(await screen.findByText('Your work hasn’t loaded')).toBeOnTheScreen();
  });

  test('Upgrade offers no purchase', async () => {
    const billing = { getOffers: async () => [{ id: 'monthly', period: 'month', price: '9 €' }] };
    await renderUnsynced(UpgradeScreen, { services: { billing } });
    await screen.findByText('Your work hasn’t loaded');
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('Integrations labels no topic as off', async () => {
    await renderUnsynced(IntegrationsScreen);
    expect(screen.queryAllByText('Off')).toHaveLength(0);
  });

  test('Reports has no weekly review summary', async () => {
    await renderUnsynced(ReportsScreen);
    await screen.findByText('You’re offline');
    expect(screen.queryByText('Weekly review')).toBeNull();
  });
});
