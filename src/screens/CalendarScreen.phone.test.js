import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildTestTask, PROJECT, renderScreen, USER } from '../../test/support/phone/renderScreen';
import { CalendarScreen } from './CalendarScreen';

const TASK = buildTestTask({ id: 'brief', title: 'Write the brief', dueDay: '2027-03-10' });

function renderCalendar(project) {
  return renderScreen(CalendarScreen, {
    params: { day: TASK.dueDay },
    rows: { project: [project], task: [TASK] },
  });
}

test('a screen-reader action moves a deadline to the next day', async () => {
  const { engine } = await renderCalendar(PROJECT);

  await act(async () =>
    fireEvent(screen.getByTestId('task-list-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'dayLater' },
    })
  );

  expect(engine.getRow('task', TASK.id).dueDay).toBe('2027-03-11');
});

test('a viewer is offered no action that moves a deadline', async () => {
  const members = { [USER.id]: { ...PROJECT.members[USER.id], role: 'viewer' } };
  await renderCalendar({ ...PROJECT, members });

  expect(screen.getByTestId('task-list-row').props.accessibilityActions).toBeUndefined();
});
