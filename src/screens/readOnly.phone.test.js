import { act, fireEvent, screen } from '@testing-library/react-native';

import { toDay } from '../../domain/days';
import { upsertMember } from '../../domain/teams/membership';
import {
  buildTestTask,
  PROJECT,
  renderScreen,
  TEAM,
  USER,
} from '../../test/support/phone/renderScreen';
import { ClientProject } from '../components/ClientLinks/ClientProject';
import { TaskDetail } from '../components/TaskDetail/TaskDetail';
import { HomeScreen } from './HomeScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectSettingsScreen } from './ProjectSettingsScreen';
import { SearchScreen } from './SearchScreen';
import { TeamScreen } from './TeamScreen';
import { TrashScreen } from './TrashScreen';

const TASK = buildTestTask({
  id: 'plan',
  title: 'Plan',
  quadrant: 2,
  dueDay: toDay(Date.now(), USER.timezone),
});
const VIEWED_PROJECT = upsertMember(PROJECT, USER.id, { role: 'viewer', displayName: 'Ana Diaz' });
const ARCHIVED_PROJECT = { ...PROJECT, archived: true };

const TaskPage = () => <TaskDetail taskId={TASK.id} />;
const ClientPage = () => <ClientProject project={PROJECT} />;
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderWithProject(Screen, project, options) {
  const rows = { project: [project], task: [TASK] };
  return renderScreen(Screen, { params: { projectId: project.id }, rows, ...options });
}

/** A team on the free plan. The first of `memberIds` owns it, and the others joined in order. */
function buildFreeTeam(memberIds) {
  const members = memberIds.map((id, joinedAt) => [
    id,
    { role: joinedAt === 0 ? 'owner' : 'member', displayName: id, joinedAt },
  ]);
  const fields = { id: 'studio', name: 'Studio', ownerId: memberIds[0], memberIds };
  return { ...TEAM, ...fields, members: Object.fromEntries(members) };
}

describe('a viewer', () => {
  test('is not prompted to fill an empty quadrant', async () => {
    await renderWithProject(ProjectScreen, VIEWED_PROJECT);
    expect(screen.getAllByText('No tasks')).toHaveLength(3);
  });

  test('is told that a task has no comments', async () => {
    await renderWithProject(TaskPage, VIEWED_PROJECT);
    expect(screen.getByText('No comments yet.')).toBeOnTheScreen();
  });

  test('is told why the trash has no Restore button', async () => {
    const rows = { project: [VIEWED_PROJECT], task: [{ ...TASK, deletedAt: Date.now() }] };
    await renderWithProject(TrashScreen, VIEWED_PROJECT, { rows });
    expect(await screen.findByText(/You’re a viewer here/)).toBeOnTheScreen();
  });

  test('is not offered a selection of search results', async () => {
    await renderWithProject(SearchScreen, VIEWED_PROJECT);
    await screen.findByText('1 task');
    expect(screen.queryByRole('button', { name: /^Select/ })).toBeNull();
  });
});

describe('a client', () => {
  const account = { userId: USER.id, isClient: true };

  test('sees no urgency mark', async () => {
    await renderWithProject(ClientPage, PROJECT, { account });
    await screen.findByText('Plan');
    expect(screen.queryByText('Becoming urgent')).toBeNull();
  });

  test.each([
    ['project', ClientPage],
    ['task', TaskPage],
  ])('is told of an outage on a %s', async (_name, Page) => {
    const { engine } = await renderWithProject(Page, PROJECT, { account });
    act(() => engine.status.setState({ isOnline: false }));
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

describe('an archived project', () => {
  test('has no urgency mark', async () => {
    await renderWithProject(ProjectScreen, ARCHIVED_PROJECT);
    await screen.findByText('Plan');
    expect(screen.queryByText('Becoming urgent')).toBeNull();
  });

  test.each([
    ['a task', TaskPage],
    ['its settings', ProjectSettingsScreen],
  ])('is unarchived by its owner from %s', async (_name, Page) => {
    const { engine } = await renderWithProject(Page, ARCHIVED_PROJECT);
    await pressButton('Unarchive');
    expect(engine.getRow('project', PROJECT.id).archived).toBe(false);
  });
});

describe('a team over its member limit', () => {
  test('tells its owner how many members cannot edit', async () => {
    const team = buildFreeTeam([USER.id, 'bo', 'cy', 'di', 'ed', 'flo', 'gus']);
    await renderScreen(TeamScreen, { params: { teamId: team.id }, rows: { team: [team] } });
    expect(screen.getByText(/2 people in Studio can’t edit/)).toBeOnTheScreen();
  });

  test.each([
    ['within', ['bo', 'cy', 'di', 'ed', USER.id, 'flo'], 1],
    ['beyond', ['bo', 'cy', 'di', 'ed', 'flo', USER.id], 0],
  ])('is a choice for a new project only within the limit: %s', async (_name, memberIds, count) => {
    await renderScreen(HomeScreen, { rows: { team: [TEAM, buildFreeTeam(memberIds)] } });
    await pressButton('New project');
    await screen.findByLabelText('Project name');
    expect(screen.queryAllByText('Studio')).toHaveLength(count);
  });
});
