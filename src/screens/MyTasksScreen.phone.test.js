import { act, screen } from '@testing-library/react-native';

import { upsertMember } from '../../domain/teams/membership';
import { buildTestTask, PROJECT, renderScreen, USER } from '../../test/support/phone/renderScreen';
import { MyTasksScreen } from './MyTasksScreen';

const TASK = buildTestTask({ id: 'plan', title: 'Plan', ownerId: USER.id });
const VIEWED_PROJECT = upsertMember(PROJECT, USER.id, { role: 'viewer', displayName: 'Ana Diaz' });

describe('the menu with "Select tasks"', () => {
  test('is shown when a task is editable', async () => {
    await renderScreen(MyTasksScreen, { rows: { task: [TASK] } });
    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
  });

  test('is hidden when each task is read-only', async () => {
    const projects = [VIEWED_PROJECT, { ...PROJECT, id: 'empty' }];
    await renderScreen(MyTasksScreen, { rows: { project: projects, task: [TASK] } });
    await screen.findByText('Plan');
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });
});

describe('offline before the first sync', () => {
  async function renderUnsynced(rows) {
    const { engine } = await renderScreen(MyTasksScreen, { rows: { user: [], ...rows } });
    await act(async () => engine.status.setState({ isOnline: false }));
  }

  test('a message replaces the empty matrix', async () => {
    await renderUnsynced();
    expect(screen.getByText('Your work hasn’t loaded')).toBeOnTheScreen();
  });

  test('a task on this device is listed', async () => {
    await renderUnsynced({ task: [TASK] });
    expect(await screen.findByText('Plan')).toBeOnTheScreen();
  });
});
