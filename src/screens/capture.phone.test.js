import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProject, getInboxId } from '../../domain/projects';
import {
  buildTestTask,
  PROJECT,
  renderScreen,
  TEAM,
  USER,
} from '../../test/support/phone/renderScreen';
import { NewProjectSheet } from '../components/Home/NewProjectSheet';
import { QuickAddHost } from '../components/QuickAdd/QuickAddHost';
import { RepeatField } from '../components/Repeat/RepeatField';
import { ToastHost } from '../components/ui/ToastHost';
import { closeQuickAdd, openQuickAdd } from '../store/quickAddStore';
import { SortInboxScreen } from './SortInboxScreen';

const INBOX = buildProject(
  { id: getInboxId(USER.id), name: 'Inbox' },
  { owner: USER, team: TEAM, now: 0 }
);

const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));

describe('quick add', () => {
  async function typeTask(text, ...openArguments) {
    openQuickAdd(...openArguments);
    const { engine } = await renderScreen(QuickAddHost);
    fireEvent.changeText(await screen.findByLabelText('New task'), text);
    return engine;
  }

  test('creates the Inbox with its first task', async () => {
    const engine = await typeTask('Call the bank !1 #money');
    await pressText('Add task');
    expect(engine.getRow('project', INBOX.id)).toMatchObject({ isInbox: true });
    expect(engine.getRows('task')).toMatchObject([
      { title: 'Call the bank', projectId: INBOX.id, quadrant: 1, tags: ['money'] },
    ]);
  });

  test('stays open after the return key when opened from a cell', async () => {
    const engine = await typeTask(
      'Book the room',
      { projectId: PROJECT.id, quadrant: 3 },
      { staysOpen: true }
    );
    await act(async () => fireEvent(screen.getByLabelText('New task'), 'submitEditing'));
    expect(engine.getRows('task')).toMatchObject([{ projectId: PROJECT.id, quadrant: 3 }]);
    expect(screen.getByLabelText('New task')).toBeOnTheScreen();
  });

  test('keeps the typed text when the sheet closes', async () => {
    await typeTask('Half a thought');
    act(closeQuickAdd);
    act(openQuickAdd);
    expect(screen.getByText('Half a thought')).toBeOnTheScreen();
  });

  test('refuses a title over the limit', async () => {
    await typeTask('x'.repeat(203));
    expect(screen.getByText('The title is 3 characters too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add task' })).toBeDisabled();
  });
});

test('Inbox sorting shows the next card after a skip', async () => {
  const tasks = ['First', 'Second'].map((title, createdAt) => ({
    ...buildTestTask({ id: title, title, projectId: INBOX.id }),
    createdAt,
  }));
  await renderScreen(SortInboxScreen, { rows: { project: [INBOX, PROJECT], task: tasks } });
  await pressText('Skip');
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('completing a repeating task says that the next occurrence is added', async () => {
  const repeat = { unit: 'week', interval: 1, from: 'deadline' };
  const task = buildTestTask({ id: 'plants', title: 'Water plants', projectId: INBOX.id, repeat });
  await renderScreen(
    () => (
      <>
        <SortInboxScreen />
        <ToastHost />
      </>
    ),
    { rows: { project: [INBOX], task: [task] } }
  );
  await pressText('Complete');
  expect(screen.getByText('Completed, and the next one is added')).toBeOnTheScreen();
});

test('the Repeat field saves chosen days, an interval and the origin', async () => {
  const task = buildTestTask({ id: 'task', title: 'Water plants' });
  const { engine } = await renderScreen(() => <RepeatField task={task} canEdit />, {
    rows: { task: [task] },
  });
  await pressText('Repeat');
  fireEvent.press(screen.getByLabelText('Tuesday'));
  fireEvent.changeText(screen.getByLabelText('Repeat every'), '2');
  await pressText('From completion');
  await pressText('Save');
  expect(engine.getRow('task', task.id).repeat).toMatchObject({
    unit: 'week',
    interval: 2,
    weekdays: [2],
    from: 'completion',
  });
});

test('a template fills a new project', async () => {
  const { engine } = await renderScreen(() => (
    <NewProjectSheet isVisible onClose={jest.fn()} onCreated={jest.fn()} />
  ));
  fireEvent.changeText(screen.getByDisplayValue(''), 'Designer');
  await pressText('Start from');
  await pressText('Hiring');
  await pressText('Create project');
  expect(engine.getRows('task').map(({ title }) => title)).toContain('Post the role');
});
