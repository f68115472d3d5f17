import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { buildTestTask, PROJECT, renderScreen } from '../../test/support/phone/renderScreen';
import { DragDetector } from '../components/Drag/DragDetector';
import { BlockerPicker } from '../components/Gantt/BlockerPicker';
import { ProjectScreen } from './ProjectScreen';

const listQuadrantIds = () =>
  screen.getAllByTestId(/^quadrant-\d$/).map(({ props }) => props.testID);
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderProject(project = PROJECT) {
  return renderScreen(ProjectScreen, {
    params: { projectId: project.id },
    rows: { project: [project] },
  });
}

describe('at 200% text size', () => {
  beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

  test('the matrix opens on its first quadrant', async () => {
    await renderProject();
    expect(listQuadrantIds()).toEqual(['quadrant-1']);
  });

  test('the quadrant’s header shows all four', async () => {
    await renderProject();
    await pressButton(/^Do first/);
    expect(listQuadrantIds()).toHaveLength(4);
  });

  test('a cell’s header has the font scale limit of the four-cell grid', async () => {
    await renderProject();
    await pressButton(/^Do first/);
    expect(screen.getByText('Schedule')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });

  test('a lifted row keeps the font scale limit of the four-cell grid', async () => {
    await renderScreen(ProjectScreen, {
      params: { projectId: PROJECT.id, quadrant: 'all' },
      rows: { task: [buildTestTask({ id: 'plan', title: 'Plan', quadrant: 1 })] },
    });
    const { onLift } = screen.UNSAFE_getAllByType(DragDetector)[0].props;
    screen.getByTestId('matrix-row').props.onStartShouldSetResponderCapture();
    await act(async () => onLift(new View(), { x: 50, y: 0 }));

    const titles = screen.getAllByText('Plan', { includeHiddenElements: true });
    expect(titles.map(({ props }) => props.maxFontSizeMultiplier)).toEqual([1.3, 1.3]);
  });

  test('the blocker picker shows a deadline as the description of its row', async () => {
    const task = buildTestTask({ id: 'launch', title: 'Launch' });
    const candidate = buildTestTask({ id: 'brief', title: 'Brief', dueDay: '2099-03-04' });
    const Picker = () => <BlockerPicker task={task} />;
    await renderScreen(Picker, { rows: { task: [task, candidate] } });
    expect(await screen.findByHintText(/2099/)).toHaveAccessibleName('Brief');
  });

  test('a notice above the matrix has a limited font scale', async () => {
    await renderProject({ ...PROJECT, archived: true });
    expect(screen.getByText(/is archived/)).toHaveProp('maxFontSizeMultiplier', 1.4);
  });
});
