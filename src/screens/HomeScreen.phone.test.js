import { act, fireEvent, screen } from '@testing-library/react-native';

import { toDay } from '../../domain/days';
import { buildTestTask, PROJECT, renderScreen, USER } from '../../test/support/phone/renderScreen';
import { useQuickAddStore } from '../store/quickAddStore';
import { CalendarScreen } from './CalendarScreen';
import { HomeScreen } from './HomeScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { SearchScreen } from './SearchScreen';
import { SignInScreen } from './SignInScreen';
import { UnsentEditsScreen } from './UnsentEditsScreen';

const rows = {
  task: [
    buildTestTask({
      id: 'a',
      title: 'Sign off press release',
      quadrant: 1,
      ownerId: 'ana',
      dueDay: toDay(Date.now(), 'UTC'),
    }),
    buildTestTask({ id: 'b', title: 'Order stickers', quadrant: 4, notes: 'Ask for matte vinyl' }),
  ],
};

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('Sign-in', () => {
  test('shows an error beside each invalid field', async () => {
    await renderScreen(SignInScreen, { isSignedIn: false });
    await pressButton('Sign in');
    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('normalizes the address that a phone keyboard produces', async () => {
    const { actions } = await renderScreen(SignInScreen, { isSignedIn: false });
    fireEvent.changeText(screen.getByLabelText('Email'), 'Ana@example.test ');
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret ');
    await pressButton('Sign in');
    expect(actions.signIn).toHaveBeenCalledWith({ email: 'ana@example.test', password: 'secret ' });
  });
});

describe('Home', () => {
  test('counts open tasks by quadrant', async () => {
    await renderScreen(HomeScreen, { rows });
    expect(
      screen.getByLabelText('Launch, Private, Do first 1, Schedule 0, Delegate 0, Later 1')
    ).toBeOnTheScreen();
  });

  test('opens a new project without waiting for the server', async () => {
    const { engine, onNavigate } = await renderScreen(HomeScreen, { rows: { project: [] } });
    await pressButton('Create your first project');
    fireEvent.changeText(screen.getByLabelText('Project name'), 'Hiring');
    await pressButton('Create project');
    expect(onNavigate).toHaveBeenCalledWith('Project', {
      projectId: engine.getRows('project')[0].id,
    });
  });
});

describe('Search', () => {
  test('shows the matching passage', async () => {
    await renderScreen(SearchScreen, { rows, params: { q: 'vinyl' } });
    expect(screen.getByText('Ask for matte vinyl')).toBeOnTheScreen();
  });

  test('includes an archived project only once it is chosen', async () => {
    const project = [{ ...PROJECT, archived: true }];
    await renderScreen(SearchScreen, { rows: { ...rows, project } });
    expect(screen.queryByText('Order stickers')).toBeNull();
    await pressButton('Filters');
    await pressButton('Launch (archived)');
    await pressButton('Show tasks');
    expect(screen.getByText('Order stickers')).toBeOnTheScreen();
  });

  test('offers a member of only an archived project in the Owner filter', async () => {
    const members = { ...PROJECT.members, zoe: { role: 'editor', displayName: 'Zoe Martin' } };
    const archivedProject = { ...PROJECT, id: 'hiring', archived: true, members };
    await renderScreen(SearchScreen, { rows: { ...rows, project: [PROJECT, archivedProject] } });
    await pressButton('Filters');
    expect(screen.getByRole('button', { name: 'Zoe Martin' })).toBeOnTheScreen();
  });

  test('has no selection box for a task that the user cannot edit', async () => {
    const members = { [USER.id]: { ...PROJECT.members[USER.id], role: 'viewer' } };
    const projects = [
      { ...PROJECT, members },
      { ...PROJECT, id: 'editable' },
    ];
    const editableTask = buildTestTask({
      id: 'editable',
      title: 'Post the role',
      projectId: 'editable',
    });
    await renderScreen(SearchScreen, {
      rows: { task: [...rows.task, editableTask], project: projects },
    });
    await pressButton('Select tasks');
    expect(screen.getByRole('checkbox', { name: 'Complete Order stickers' })).toBeDisabled();
  });

  test('applies a filter from the panel', async () => {
    await renderScreen(SearchScreen, { rows });
    await pressButton('Filters');
    await pressButton('No deadline');
    await pressButton('Show tasks');
    expect(screen.getByTestId('task-list-row')).toHaveTextContent(/Order stickers/);
  });
});

test.each([
  { width: 320, height: 380 },
  { width: 390, height: 640 },
  { width: 1000, height: 700 },
])('Calendar lists only the selected day at $width by $height', async (layout) => {
  await renderScreen(CalendarScreen, { rows });
  await act(async () =>
    fireEvent(screen.getByTestId('calendar-body'), 'layout', { nativeEvent: { layout } })
  );
  expect(screen.getByTestId('task-list-row')).toHaveTextContent(/Sign off press release/);
});

test('Calendar opens quick add on the selected day', async () => {
  await renderScreen(CalendarScreen, { params: { day: '2027-03-10' } });
  await pressButton(/^Add a task due/);
  expect(useQuickAddStore.getState().defaults).toEqual({ dueDay: '2027-03-10' });
});

test('Unsent edits shows the text and reason of a refused change', async () => {
  const { engine } = await renderScreen(UnsentEditsScreen, { rows });
  const change = {
    id: 'c',
    entity: 'task',
    entityId: 'a',
    kind: 'update',
    payload: { notes: 'My draft' },
    createdAt: 1,
    refusal: { reason: 'read_only' },
  };
  await act(async () => engine.status.setState({ refused: [change] }));
  expect(screen.getByText('My draft')).toBeOnTheScreen();
  expect(screen.getByText('You can view this project but not change it.')).toBeOnTheScreen();
});

test('Not found leads to Home', async () => {
  const { onNavigate } = await renderScreen(NotFoundScreen);
  await pressButton('Go to Home');
  expect(onNavigate).toHaveBeenCalledWith('Home', undefined);
});
