import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { getPeriod, listTrendPeriods } from '../../domain/reports/periods';
import { summarizeTasks } from '../../domain/reports/summarize';
import { buildTestTask, PROJECT, renderScreen } from '../../test/support/phone/renderScreen';
import { PersonScreen } from './PersonScreen';
import { ReportsScreen } from './ReportsScreen';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}`, create: jest.fn() })),
  File: jest.fn((directory, name) => {
    const uri = `${directory.uri}/${name}`;
    return { uri, create: jest.fn(), write: (text) => mockFiles.set(uri, text) };
  }),
}));

const SHARED_PROJECT = {
  ...PROJECT,
  memberIds: ['ana', 'ben'],
  members: {
    ...PROJECT.members,
    ben: { role: 'editor', displayName: 'Ben Brook', timezone: 'UTC' },
  },
};
const PRO_PROJECT = { ...SHARED_PROJECT, plan: 'pro', proExpiresAt: Date.parse('2100-01-01') };
const TASKS = [
  buildTestTask({ id: 'done', title: 'Book the room', ownerId: 'ben', status: 'done' }),
  buildTestTask({ id: 'open', title: 'Order stickers', ownerId: 'ben', quadrant: 1 }),
];

function renderReports(project, { completedPerPeriod = 7 } = {}) {
  const toAnchor = (input) => ({ ...input, timeZone: 'UTC', weekStart: 1 });
  const operations = {
    'reports.getSummary': (input) => {
      const scope = { projects: [project], period: getPeriod(toAnchor(input)), now: Date.now() };
      return { period: scope.period, generatedAt: scope.now, ...summarizeTasks(TASKS, scope) };
    },
    'reports.getTrend': (input) => ({
      period: getPeriod(toAnchor(input)),
      points: listTrendPeriods(toAnchor(input)).map((period) => ({
        period,
        completed: completedPerPeriod,
      })),
    }),
    'reports.exportCsv': () => ({ fileName: 'report.csv', text: 'From,To' }),
  };
  return renderScreen(ReportsScreen, { rows: { project: [project], task: TASKS }, operations });
}

describe('Reports', () => {
  test('a figure lists its tasks', async () => {
    await renderReports(SHARED_PROJECT);
    fireEvent.press(await screen.findByRole('button', { name: 'Ben Brook, Completed, 1' }));
    expect(await screen.findByTestId('task-list-row')).toHaveTextContent(/Book the room/);
  });

  test('a period without completed or due tasks has no rate', async () => {
    await renderReports(SHARED_PROJECT);
    fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));
    expect(await screen.findByRole('button', { name: 'Completion rate, —' })).toBeOnTheScreen();
  });

  test('offline, the report shows its time', async () => {
    const { engine } = await renderReports(SHARED_PROJECT);
    await screen.findByText('By member');
    act(() => engine.status.setState({ isOnline: false }));
    expect(screen.getByText(/You’re offline\. Last updated: Today/)).toBeOnTheScreen();
  });

  test('a trend of zeros is replaced by a message', async () => {
    await renderReports(PRO_PROJECT, { completedPerPeriod: 0 });
    expect(await screen.findByText(/No tasks were completed/)).toBeOnTheScreen();
  });

  test('on Pro, a press on the trend lists its 12 periods', async () => {
    await renderReports(PRO_PROJECT);
    fireEvent.press(await screen.findByRole('button', { name: 'List the trend’s periods' }));
    expect(await screen.findAllByRole('button', { name: /, 7$/ })).toHaveLength(12);
  });

  test('on Pro, export opens the share sheet with the file', async () => {
    await renderReports(PRO_PROJECT);
    fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(mockFiles.get(shareAsync.mock.calls[0][0])).toBe('From,To');
  });
});

describe('Person', () => {
  const rows = { project: [SHARED_PROJECT], task: TASKS };

  test('lists delegated and finished work', async () => {
    await renderScreen(PersonScreen, { params: { userId: 'ben' }, rows });
    expect(screen.getByText('Order stickers')).toBeOnTheScreen();
    expect(screen.getByText('Book the room')).toBeOnTheScreen();
  });

  test('an empty agenda links to the matrix', async () => {
    await renderScreen(PersonScreen, { params: { userId: 'ben' }, rows: { ...rows, task: [] } });
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'See the matrix' })));
    expect(screen.getByRole('tab', { name: 'Matrix' })).toBeSelected();
  });

  test('explains that no project is shared with a stranger', async () => {
    await renderScreen(PersonScreen, { params: { userId: 'stranger' }, rows });
    expect(screen.getByText('You share no projects with this person')).toBeOnTheScreen();
  });
});
