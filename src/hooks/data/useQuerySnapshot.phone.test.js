import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { buildTestTask, renderScreen } from '../../../test/support/phone/renderScreen';
import { navigationRef } from '../../services/navigationRef';
import { COVERED_SCREEN_DELAY_MS } from './useQuerySnapshot';
import { useRows } from './useRows';

const onRender = jest.fn();
let engine;

function TitlesScreen({ route }) {
  const titles = useRows('task').map(({ title }) => title);
  if (!route.params?.isCover) onRender(titles);
  return null;
}

const renameTask = (title) => act(async () => engine.update('task', 'a', { title }));

beforeEach(async () => {
  const rows = { task: [buildTestTask({ id: 'a', title: 'Draft' })] };
  ({ engine } = await renderScreen(TitlesScreen, { rows }));
  const pushCover = StackActions.push('ScreenUnderTest', { isCover: true });
  await act(async () => navigationRef.dispatch(pushCover));
  onRender.mockClear();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('a covered screen', () => {
  test('does not render with an edit', async () => {
    await renameTask('Review');
    expect(onRender).not.toHaveBeenCalled();
  });

  test('renders once after a run of edits', async () => {
    await renameTask('Review');
    await renameTask('Send');
    await act(async () => jest.advanceTimersByTime(COVERED_SCREEN_DELAY_MS));
    expect(onRender.mock.calls).toEqual([[['Send']]]);
  });

  test('is current as soon as it is uncovered', async () => {
    await renameTask('Review');
    await act(async () => navigationRef.goBack());
    expect(onRender).toHaveBeenLastCalledWith(['Review']);
  });

  test('drops a removed row at once', async () => {
    await act(async () => engine.view.update('task', [['a', undefined]]));
    expect(onRender).toHaveBeenLastCalledWith([]);
  });
});
