import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { addDaysToDay, toDay } from '../../domain/days';
import { buildDeviceEntries } from '../../domain/integrations/deviceEntries';
import { getBotId, getIntegrationId } from '../../domain/integrations/records';
import { device } from '../../test/support/phone/fakeCalendar';
import {
  buildTestTask,
  PROJECT,
  renderScreen,
  TEAM,
  USER,
} from '../../test/support/phone/renderScreen';
import { DeviceReminderSync, SYNC_DELAY_MS } from '../components/Integrations/DeviceReminderSync';
import { ProjectIntegrationsSection } from '../components/Integrations/ProjectIntegrationsSection';
import { deviceReminders } from '../services/deviceReminders';
import { useDeviceRemindersStore } from '../store/deviceRemindersStore';
import { AddTaskScreen } from './AddTaskScreen';
import { IncomingShareScreen } from './IncomingShareScreen';
import { IntegrationScreen } from './IntegrationScreen';
import { IntegrationsScreen } from './IntegrationsScreen';

jest.mock('expo-calendar/legacy', () =>
  jest.requireActual('../../test/support/phone/fakeCalendar')
);
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('../services/deviceFiles', () => ({ measureFile: async () => 2048 }));
jest.mock('../services/deviceCalendarSettings', () => ({
  getDeviceCalendarSettings: () => ({ timezone: 'America/New_York' }),
}));

const DUE_DAY = addDaysToDay(toDay(Date.now(), 'UTC'), 7);
const TASK = buildTestTask({ id: 'rent', title: 'Pay rent', dueDay: DUE_DAY });
const operations = {
  'integrations.get': ({ kind }) => ({ credential: { value: `secret of ${kind}` } }),
  'chat.getBot': ({ provider }) => ({ isConnected: false, requestUrl: `URL of ${provider}` }),
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(device, { isGranted: true, calendars: [], items: [] });
  useDeviceRemindersStore.setState(useDeviceRemindersStore.getInitialState());
});

afterEach(() => jest.useRealTimers());

describe('screens', () => {
  test('the list marks the integrations that are on', async () => {
    await renderScreen(IntegrationsScreen, {
      rows: { integration: [{ id: 'i1', kind: 'email_in', enabled: true }] },
    });
    expect(screen.getByRole('button', { name: /^Email/ })).toHaveTextContent(/On/);
    expect(screen.getByRole('button', { name: /^Device reminders/ })).toHaveTextContent(/Off/);
  });

  test.each([
    ['email', 'secret of email_in'],
    ['calendar', 'secret of calendar_feed'],
    ['voice', 'secret of voice'],
    ['teams', 'URL of teams'],
    ['documents', 'Link a document'],
  ])('the %s screen renders', async (topic, expectedText) => {
    await renderScreen(IntegrationScreen, { params: { topic }, operations });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a link made in a Teams channel asks for confirmation', async () => {
    const id = getIntegrationId(USER.id, 'chat_bot', getBotId(TEAM.id, 'teams'));
    await renderScreen(IntegrationScreen, {
      params: { topic: 'teams' },
      rows: { integration: [{ id, enabled: false, senderName: 'Kim' }] },
      operations: { 'chat.getBot': () => ({ isConnected: true }) },
    });
    expect(await screen.findByText('Kim sent your code in Microsoft Teams.')).toBeOnTheScreen();
  });

  test('Project Settings shows the address and the feed', async () => {
    await renderScreen(() => <ProjectIntegrationsSection project={PROJECT} />, { operations });
    expect(await screen.findByText('secret of email_in')).toBeOnTheScreen();
    expect(await screen.findByText('secret of calendar_feed')).toBeOnTheScreen();
  });

  test('an add link creates nothing by itself', async () => {
    const { engine } = await renderScreen(AddTaskScreen, { params: { text: 'Call Kim' } });
    expect(screen.getByText('Add this task?')).toBeOnTheScreen();
    expect(engine.getRows('task')).toEqual([]);
  });
});

describe('sharing from another app', () => {
  test('a link becomes a task without being fetched', async () => {
    const url = 'https://example.org/brief.pdf';
    Sharing.getSharedPayloads.mockReturnValue([{ shareType: 'url', value: url }]);
    const { engine } = await renderScreen(IncomingShareScreen);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add task' })));
    expect(engine.getRows('task')).toMatchObject([{ title: 'brief.pdf', notes: url }]);
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['scan.pdf', 'file'],
    ['budget.csv', 'text'],
  ])('the file %s is listed with its size', async (originalName, shareType) => {
    const payload = {
      shareType,
      originalName,
      value: 'content://downloads/1',
      contentUri: 'file:///cache/1',
    };
    Sharing.getSharedPayloads.mockReturnValue([payload]);
    Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([payload]);
    await renderScreen(IncomingShareScreen);
    expect(screen.getByText(`${originalName} · 2 KB`)).toBeOnTheScreen();
  });

  test('an empty share is reported as unreadable', async () => {
    Sharing.getSharedPayloads.mockReturnValue([]);
    await renderScreen(IncomingShareScreen);
    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('device reminders', () => {
  const entries = buildDeviceEntries([TASK], {
    projects: [PROJECT],
    appUrl: 'https://app.example.test',
    now: Date.now(),
    leadHours: 24,
    deviceTimeZone: 'America/New_York',
  });

  function RemindersScreen(props) {
    return (
      <>
        <IntegrationScreen {...props} />
        <DeviceReminderSync />
      </>
    );
  }

  async function turnRemindersOn() {
    await renderScreen(RemindersScreen, { params: { topic: 'reminders' }, rows: { task: [TASK] } });
    jest.useFakeTimers();
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: /^Keep my tasks/ })));
    await act(() => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS));
  }

  test('turning them on adds an entry with an alarm and a link back', async () => {
    await turnRemindersOn();
    const platformFields = Platform.select({
      ios: {
        url: 'https://app.example.test/tasks/rent',
        alarms: [{ absoluteDate: expect.any(String) }],
      },
      android: {
        startDate: `${DUE_DAY}T00:00:00.000Z`,
        timeZone: 'UTC',
        alarms: [{ relativeOffset: -15 * 60 }],
      },
    });
    expect(device.items).toMatchObject([
      {
        title: 'Pay rent',
        allDay: true,
        notes: 'Launch\nhttps://app.example.test/tasks/rent',
        ...platformFields,
      },
    ]);
  });

  test('a denied permission offers the system settings', async () => {
    device.isGranted = false;
    await turnRemindersOn();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('overlapping syncs add no duplicate', async () => {
    await Promise.all([deviceReminders.syncEntries(entries), deviceReminders.syncEntries(entries)]);
    expect([device.calendars.length, device.items.length]).toEqual([1, 1]);
  });

  test('a sync changes nothing in a current list that the user has hidden', async () => {
    await deviceReminders.syncEntries(entries);
    device.calendars[0].isVisible = false;
    const expected = JSON.stringify(device);
    await deviceReminders.syncEntries(entries);
    expect(JSON.stringify(device)).toBe(expected);
  });

  test('the entries of an account that signed out are removed', async () => {
    await deviceReminders.syncEntries(entries);
    useDeviceRemindersStore.setState({ userId: 'previous-user', isEnabled: true });
    await renderScreen(DeviceReminderSync);
    await waitFor(() => expect(device.items).toEqual([]));
  });
});
