import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { addDaysToDay, toDay } from '../../domain/days';
import { listRenderedComponents } from '../../test/support/phone/listRenderedComponents';
import { buildTestTask, PROJECT, renderScreen, USER } from '../../test/support/phone/renderScreen';
import { DragDetector } from '../components/Drag/DragDetector';
import { MatrixRowContent } from '../components/Matrix/MatrixRowContent';
import { runToastAction } from '../services/toast';
import { useMatrixStore } from '../store/matrixStore';
import { MyTasksScreen } from './MyTasksScreen';
import { ProjectScreen } from './ProjectScreen';

jest.mock('../components/Matrix/MatrixRowContent', () => ({
  MatrixRowContent: jest.fn(
    jest.requireActual('../components/Matrix/MatrixRowContent').MatrixRowContent
  ),
}));

// Jest has no layout. Each quadrant is a column 100 points wide; any other view starts at 0.
jest.mock('../components/Drag/geometry', () => ({
  ...jest.requireActual('../components/Drag/geometry'),
  measureRelativeRect: ({ props: { testID = '' } }) => {
    const quadrant = Number(testID.split('quadrant-')[1] ?? 1);
    return { x: (quadrant - 1) * 100, y: 0, width: 100, height: 844 };
  },
}));

const TODAY = toDay(Date.now(), USER.timezone);
const PRO_PROJECT = { ...PROJECT, plan: 'pro', proExpiresAt: Number.MAX_SAFE_INTEGER };

const buildTasks = (tasksFields) =>
  tasksFields.map((fields, position) =>
    buildTestTask({ id: fields.title, quadrant: 1, position, ...fields })
  );
const buildManyTasks = (count, fields) =>
  buildTasks(
    Array.from({ length: count }, (_, index) => ({
      title: `Task${index}`,
      quadrant: (index % 4) + 1,
      ...fields,
    }))
  );

function renderProject(tasks, { project = PROJECT, view } = {}) {
  return renderScreen(ProjectScreen, {
    params: { projectId: project.id, view },
    rows: { project: [project], task: tasks },
  });
}

const pressByRole = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const runAccessibilityAction = (name, actionName) =>
  act(async () =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  );

beforeEach(() => useMatrixStore.setState(useMatrixStore.getInitialState()));

describe('the matrix', () => {
  test('a screen-reader action moves a task to another quadrant', async () => {
    await renderProject(buildTasks([{ title: 'Plan' }]));
    await runAccessibilityAction('Plan', 'moveToQuadrant3');
    expect(within(screen.getByTestId('quadrant-3')).getByText('Plan')).toBeOnTheScreen();
  });

  test('a cell’s header fills the screen with that cell', async () => {
    await renderProject(buildTasks([{ title: 'Plan' }, { title: 'Tidy', quadrant: 4 }]));
    await pressByRole('button', /^Do first/);
    expect(screen.getByText('Plan')).toBeOnTheScreen();
    expect(screen.queryByText('Tidy')).toBeNull();
  });

  test.each([
    [/viewer/, { members: { [USER.id]: { ...PROJECT.members[USER.id], role: 'viewer' } } }],
    [/archived/, { archived: true }],
  ])('is read-only with a reason that matches %s', async (reason, fields) => {
    await renderProject(buildTasks([{ title: 'Plan' }]), { project: { ...PROJECT, ...fields } });
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Complete Plan' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Add task/ })).toBeNull();
  });

  test('an unknown project is reported as not found', async () => {
    await renderScreen(ProjectScreen, { params: { projectId: 'unknown' } });
    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });

  test('one Undo reverts a bulk edit', async () => {
    const { engine } = await renderProject(
      buildTasks([{ title: 'Plan' }, { title: 'Build', status: 'in_progress' }])
    );
    const getStatuses = () => ['Plan', 'Build'].map((id) => engine.getRow('task', id).status);
    await pressByRole('button', 'Project menu');
    await pressByRole('button', 'Select tasks');
    await act(async () =>
      screen.UNSAFE_getAllByProps({ visible: false }).forEach(({ props }) => props.onDismiss?.())
    );
    await pressByRole('button', 'Select all');
    await pressByRole('button', 'Complete');
    expect(getStatuses()).toEqual(['done', 'done']);

    await act(async () => runToastAction('Undo'));
    expect(getStatuses()).toEqual(['open', 'in_progress']);
  });

  test('an edit among 10,000 tasks renders one row', async () => {
    const { engine } = await renderProject(buildManyTasks(10_000));
    MatrixRowContent.mockClear();
    await act(async () => engine.update('task', 'Task0', { title: 'Renamed' }));
    expect(MatrixRowContent.mock.calls.map(([props]) => props.task.title)).toEqual(['Renamed']);
  });
});

describe('during a drag', () => {
  let dragHandlers;

  const listRendersOfMove = (translation) =>
    listRenderedComponents(async () => {
      dragHandlers.onMove(translation);
      await new Promise(requestAnimationFrame);
    });

  beforeEach(async () => {
    await renderProject(buildManyTasks(16));
    dragHandlers = screen.UNSAFE_getAllByType(DragDetector)[0].props;
    screen.getAllByTestId('matrix-row')[0].props.onStartShouldSetResponderCapture();
    await act(async () => dragHandlers.onLift({ props: {} }, { x: 50, y: 0 }));
    await listRendersOfMove({ x: 0, y: 110 });
  });

  test.each([
    ['within one gap', { x: 10, y: 115 }, []],
    ['to the next gap', { x: 0, y: 170 }, ['DropMarker']],
    ['to another quadrant', { x: 100, y: 110 }, ['DropMarker', 'DropOutline']],
  ])('a move %s, by %j, renders only %j', async (_target, translation, expectedNames) => {
    expect(await listRendersOfMove(translation)).toEqual(expectedNames);
  });
});

describe('a task that is becoming urgent', () => {
  const tasks = buildTasks([{ title: 'Plan', quadrant: 2, dueDay: TODAY }]);

  test('moves in one tap', async () => {
    const { engine } = await renderProject(tasks);
    await pressByRole('button', /Move to Do first/);
    expect(engine.getRow('task', 'Plan').quadrant).toBe(1);
  });

  test('loses its mark in one tap', async () => {
    await renderProject(tasks);
    await pressByRole('button', /^Dismiss/);
    expect(screen.queryByText('Becoming urgent')).toBeNull();
  });

  test('has a mark without actions for a viewer', async () => {
    const members = { [USER.id]: { ...PROJECT.members[USER.id], role: 'viewer' } };
    await renderProject(tasks, { project: { ...PROJECT, members } });
    expect(screen.getByText('Becoming urgent')).toBeOnTheScreen();
    expect(screen.queryByText('Move to Do first')).toBeNull();
  });
});

describe('My tasks', () => {
  test('each cell of Delegated by me offers quick add', async () => {
    await renderScreen(MyTasksScreen);
    await pressByRole('tab', 'Delegated by me');
    expect(screen.getAllByRole('button', { name: /^Add task/ })).toHaveLength(4);
  });

  test('the switch chooses whose tasks show', async () => {
    const task = buildTasks([{ title: 'Mine' }, { title: 'Theirs', ownerId: 'kim' }]);
    await renderScreen(MyTasksScreen, { rows: { task } });
    expect(screen.getByTestId('matrix-row-title')).toHaveTextContent('Mine');
    await pressByRole('tab', 'Delegated by me');
    expect(screen.getByTestId('matrix-row-title')).toHaveTextContent('Theirs');
  });
});

describe('the Gantt chart', () => {
  const linkedTasks = buildTasks([
    { title: 'Build', startDate: TODAY, dueDay: addDaysToDay(TODAY, 2) },
    { title: 'Ship', dueDay: addDaysToDay(TODAY, 5), blockedBy: ['Build'] },
  ]);

  async function renderGantt(tasks) {
    const result = await renderProject(tasks, { project: PRO_PROJECT, view: 'gantt' });
    await screen.findByTestId('gantt-today', {}, { timeout: 30_000 });
    return result;
  }

  test('draws a bar, a milestone and the arrow between them', async () => {
    await renderGantt(linkedTasks);
    expect(screen.getAllByTestId(/^gantt-(bar|milestone|arrow)$/)).toHaveLength(3);
  });

  test('a screen-reader action resizes a bar', async () => {
    const { engine } = await renderGantt(linkedTasks);
    await runAccessibilityAction(/^Timeline: Build/, 'extend');
    expect(engine.getRow('task', 'Build').dueDay).toBe(addDaysToDay(TODAY, 3));
  });

  test('mounts only the rows near the viewport', async () => {
    await renderGantt(buildManyTasks(1_000, { deadline: Date.now() }));
    expect(screen.getAllByTestId('gantt-milestone').length).toBeLessThan(50);
  });

  test('a task is marked Blocked in the matrix until its blocker is done', async () => {
    await renderProject(linkedTasks);
    expect(screen.getByText('Blocked')).toBeOnTheScreen();
    await pressByRole('checkbox', 'Complete Build');
    expect(screen.queryByText('Blocked')).toBeNull();
  });
});
