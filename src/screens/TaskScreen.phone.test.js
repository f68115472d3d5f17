import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppState, Linking, Modal, Platform } from 'react-native';

import { RETENTION_MS } from '../../domain/limits';
import RELEASED_VALUES from '../../test/releasedData/format1/device.json';
import { PROJECT, USER, buildTestTask, renderScreen } from '../../test/support/phone/renderScreen';
import { showToast } from '../services/toast';
import { TaskScreen } from './TaskScreen';
import { TrashScreen } from './TrashScreen';

jest.mock('expo-image-picker');
jest.mock('../services/toast');
jest.mock('../services/ids', () => ({ createId: () => 'newItem' }));

const COMMENT = {
  id: 'c1',
  taskId: 't1',
  projectId: PROJECT.id,
  authorId: USER.id,
  body: 'Typo',
  createdAt: 0,
  mentionIds: [],
};

async function renderTask(fields, { rows, ...options } = {}) {
  const task = buildTestTask({ id: 't1', title: 'Press release', ...fields });
  const params = { taskId: task.id };
  const { engine } = await renderScreen(TaskScreen, {
    params,
    rows: { task: [task], ...rows },
    ...options,
  });
  return { engine, getTask: () => engine.getRow('task', task.id) };
}

const fireAsyncEvent = (...parameters) => act(async () => fireEvent(...parameters));
const pressButton = (name) => fireAsyncEvent(screen.getByRole('button', { name }), 'press');
const typeText = (label, text) => fireAsyncEvent(screen.getByLabelText(label), 'changeText', text);

/** A sheet runs its action once it is dismissed, which iOS reports with an event. */
async function pressSheetButton(name) {
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
  await pressButton(name);
  if (Platform.OS === 'ios') await act(async () => sheet.props.onDismiss());
}

describe('autosave', () => {
  test('says "Saved" only once the edit is stored', async () => {
    await renderTask();
    await typeText('Title', 'Final');
    expect(screen.queryByText('Saved')).toBeNull();
    await fireAsyncEvent(screen.getByLabelText('Title'), 'blur');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('saves when the screen closes', async () => {
    const { getTask } = await renderTask();
    await typeText('Title', 'Final');
    screen.unmount();
    expect(getTask().title).toBe('Final');
  });

  test('saves when the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    const { getTask } = await renderTask();
    await typeText('Title', 'Final');
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('background')));
    expect(getTask().title).toBe('Final');
  });

  test('restores the stored title after a blank one', async () => {
    await renderTask();
    await typeText('Title', ' ');
    await fireAsyncEvent(screen.getByLabelText('Title'), 'blur');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Press release');
  });

  test('adds a typed checklist item when the screen closes', async () => {
    const { getTask } = await renderTask();
    await pressButton('Checklist');
    await typeText('Add an item', 'Figures');
    screen.unmount();
    expect(getTask().checklist).toMatchObject({ newItem: { text: 'Figures' } });
  });
});

test('changes the status with the system picker', async () => {
  const { getTask } = await renderTask();
  if (Platform.OS === 'ios') await pressButton(/Status/);
  await fireAsyncEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'in_progress');
  if (Platform.OS === 'ios') await pressButton('Save');
  expect(getTask().status).toBe('in_progress');
});

test('a day shortcut keeps the time of the deadline', async () => {
  const { getTask } = await renderTask({ deadline: Date.UTC(2020, 0, 1, 9, 30) });
  await pressButton(/Deadline/);
  await pressButton('Next week');
  expect(new Date(getTask().deadline).toUTCString()).toMatch(/^Mon.* 09:30:00/);
});

test('a typed tag reuses the spelling of an existing one', async () => {
  const { getTask } = await renderTask({ tags: { Press: true } });
  await pressButton('Tag Press');
  await typeText('Find or add a tag', '#press');
  await pressButton('Done');
  expect(getTask().tags).toEqual(['Press']);
});

test('edits an own comment', async () => {
  const { engine } = await renderTask({}, { rows: { comment: [COMMENT] } });
  await pressButton(/Typo/);
  await pressSheetButton('Edit');
  await fireAsyncEvent(screen.getByDisplayValue('Typo'), 'changeText', 'Fixed');
  await pressButton('Save comment');
  expect(engine.getRow('comment', COMMENT.id).body).toBe('Fixed');
});

test('a denied picker links to the settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderTask({}, { services: { fileStore: {} } });
  await pressButton('Attach a file');
  await pressSheetButton('Take a photo');
  showToast.mock.lastCall[0].onAction();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('says that files are unavailable without a file store', async () => {
  await renderTask();
  await pressButton('Attach a file');
  expect(showToast.mock.lastCall[0].message).toBe('Files aren’t available in this build.');
});

test('describes a revision in plain words', async () => {
  const project = { ...PROJECT, plan: 'pro', proExpiresAt: Number.MAX_SAFE_INTEGER };
  const revision = {
    version: 2,
    changedBy: USER.id,
    changedAt: 0,
    diff: { quadrant: { from: 1, to: 2 } },
  };
  await renderTask(
    {},
    { rows: { project: [project] }, liveRows: { 'tasks/t1/revisions': [revision] } }
  );
  await fireAsyncEvent(screen.getByRole('tab', { name: 'History' }), 'press');
  expect(await screen.findByText('Moved the task from Do first to Schedule')).toBeOnTheScreen();
});

test('deletes a task only after confirmation', async () => {
  const { getTask } = await renderTask();
  await pressButton('Task actions');
  await pressSheetButton('Delete');
  expect(getTask().deletedAt).toBeNull();
  await pressSheetButton('Delete task');
  expect(getTask().deletedAt).not.toBeNull();
});

test('explains a task that is not on the device', async () => {
  await renderScreen(TaskScreen, { params: { taskId: 'unknown' } });
  expect(screen.getByText('This task isn’t available')).toBeOnTheScreen();
});

describe('Trash', () => {
  const renderTrash = (deletedAt) =>
    renderScreen(TrashScreen, {
      params: { projectId: PROJECT.id },
      rows: { task: [{ ...buildTestTask({ id: 't1', title: 'Stickers' }), deletedAt }] },
    });

  test('restores a deleted task', async () => {
    const { engine } = await renderTrash(Date.now());
    await pressButton('Restore Stickers');
    expect(engine.getRow('task', 't1').deletedAt).toBeNull();
  });

  test('omits a task past the retention period', async () => {
    await renderTrash(Date.now() - 2 * RETENTION_MS);
    expect(screen.getByText('The Trash is empty')).toBeOnTheScreen();
  });
});

test('says so when no app can open a link in the notes', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  await renderTask({ notes: '[Call the printer](tel:5550100)' });
  await fireAsyncEvent(screen.getByRole('link', { name: 'Call the printer' }), 'press');
  expect(showToast.mock.lastCall[0].message).toBe('No app on this device can open that.');
});

test('shows a task, its comment, its file and a draft that storage format 1 holds', async () => {
  await renderScreen(TaskScreen, {
    params: { taskId: 'release1-brief' },
    account: JSON.parse(RELEASED_VALUES['v1/account']),
    storedValues: RELEASED_VALUES,
  });
  expect(screen.getByDisplayValue('Write the brief')).toBeOnTheScreen();
  expect(screen.getByText(/the draft is ready/)).toBeOnTheScreen();
  expect(screen.getByText('draft.txt')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('One more thing')).toBeOnTheScreen();
});
