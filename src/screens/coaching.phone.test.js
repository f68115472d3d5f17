import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import { DAY_MS, HOUR_MS } from '../../domain/days';
import { buildTestTask, renderScreen, TEAM } from '../../test/support/phone/renderScreen';
import { UrgencyNotice } from '../components/Coaching/UrgencyNotice';
import { navigationRef } from '../services/navigationRef';
import { CoachingScreen } from './CoachingScreen';
import { WeeklyReviewScreen } from './WeeklyReviewScreen';

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: jest.fn(),
}));

const PRO_TEAM = { ...TEAM, plan: 'pro', proExpiresAt: Date.now() + DAY_MS };
const UNDATED_TASK = buildTestTask({ id: 'undated', title: 'Plan the year' });
const PRO_ROWS = { team: [PRO_TEAM], task: [UNDATED_TASK] };

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const renderSection = (section, options) =>
  renderScreen(CoachingScreen, { params: { section }, rows: PRO_ROWS, ...options });

test.each([CoachingScreen, WeeklyReviewScreen])(
  '%p offers Upgrade on the free plan',
  async (Screen) => {
    const { onNavigate } = await renderScreen(Screen);
    await pressButton(/Pro/);
    expect(onNavigate).toHaveBeenCalledWith(
      'Upgrade',
      expect.objectContaining({ feature: 'coaching' })
    );
  }
);

test('the overview starts the review', async () => {
  const { onNavigate } = await renderSection('review');
  await pressButton('Start review');
  expect(onNavigate).toHaveBeenCalledWith('WeeklyReview', undefined);
});

test('the review ends on what changed', async () => {
  await renderScreen(WeeklyReviewScreen, { rows: PRO_ROWS });
  await pressButton('Move to Later');
  expect(screen.getByText('Moved to Later')).toBeOnTheScreen();
});

test('Undo in the review restores the task and asks again', async () => {
  const { engine } = await renderScreen(WeeklyReviewScreen, { rows: PRO_ROWS });
  await pressButton('Move to Later');
  await pressButton('Undo');
  expect(engine.getRow('task', UNDATED_TASK.id).quadrant).toBe(2);
  expect(screen.getByText('Task 1 of 1')).toBeOnTheScreen();
});

test('the review passes over a task that is completed elsewhere', async () => {
  const { engine } = await renderScreen(WeeklyReviewScreen, { rows: PRO_ROWS });
  await act(async () => engine.update('task', UNDATED_TASK.id, { status: 'done' }));
  expect(screen.getByText('Review complete')).toBeOnTheScreen();
});

describe('a review that is opened again', () => {
  const OTHER_TASK = buildTestTask({ id: 'other', title: 'Plan the budget' });
  const rows = { ...PRO_ROWS, task: [UNDATED_TASK, OTHER_TASK] };
  const remountScreen = () =>
    act(async () => navigationRef.reset({ routes: [{ name: 'ScreenUnderTest' }] }));

  test('resumes after the last decision', async () => {
    await renderScreen(WeeklyReviewScreen, { rows });
    await pressButton('Keep as it is');
    await remountScreen();
    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });

  test('can undo an earlier decision', async () => {
    const { engine } = await renderScreen(WeeklyReviewScreen, { rows });
    await pressButton('Move to Later');
    await remountScreen();
    await pressButton('Undo');
    expect(engine.getRows('task').map(({ quadrant }) => quadrant)).toEqual([2, 2]);
  });

  test('restarts once it was finished', async () => {
    await renderScreen(WeeklyReviewScreen, { rows });
    await pressButton(/^Skip/);
    await remountScreen();
    expect(screen.getByText('Task 1 of 2')).toBeOnTheScreen();
  });
});

test('an insight appears only once it has enough data', async () => {
  const task = Array.from({ length: 5 }, (_, index) =>
    buildTestTask({ id: `task${index}`, title: 'Done', status: 'done' })
  );
  await renderSection('insights', { rows: { ...PRO_ROWS, task } });
  expect(screen.getByText(/^Finish 5 more tasks/)).toBeOnTheScreen();
  expect(screen.getByText(/^Planned work rarely turns urgent/)).toBeOnTheScreen();
});

test("a webinar opens in the system's calendar form", async () => {
  const webinar = {
    id: 'review',
    title: 'Reviews',
    description: 'How to',
    host: 'Noor',
    startsAt: 0,
    durationMinutes: 60,
    isRegistered: true,
  };
  await renderSection('webinars', {
    operations: { 'coaching.listWebinars': () => ({ upcoming: [webinar], recorded: [] }) },
  });
  await screen.findByText('Reviews');
  await pressButton('Add to calendar');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Reviews',
      startDate: new Date(0),
      endDate: new Date(HOUR_MS),
    })
  );
});

test('an empty coach request shows its error', async () => {
  await renderSection('coach');
  await pressButton('Request a coach');
  expect(screen.getByText(/^Write a sentence or two/)).toBeOnTheScreen();
});

test("a scheduled request shows the operator's note", async () => {
  const request = { id: 'ana', state: 'scheduled', message: 'Help', note: 'Tuesday at 10:00' };
  await renderSection('coach', { liveRows: { coachRequests: [request] } });
  expect(screen.getByText('Tuesday at 10:00')).toBeOnTheScreen();
});

test('the urgency notice moves a Later task to Delegate', async () => {
  const task = buildTestTask({
    id: 'near',
    title: 'Order stickers',
    quadrant: 4,
    deadline: Date.now() + HOUR_MS,
  });
  const { engine } = await renderScreen(() => <UrgencyNotice task={task} />, {
    rows: { task: [task] },
  });
  await pressButton('Move to Delegate');
  expect(engine.getRow('task', task.id).quadrant).toBe(3);
});
