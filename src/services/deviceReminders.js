import { Platform } from 'react-native';

import { planDeviceSync } from '../../domain/integrations/deviceEntries';
import { androidCalendar } from './deviceLists/androidCalendar';
import { iosReminderList } from './deviceLists/iosReminderList';

const deviceList = Platform.select({ ios: iosReminderList, android: androidCalendar });

let lastSync = Promise.resolve();

async function applyEntries(expectedEntries, color) {
  const list = await deviceList.findList();
  if (!list && expectedEntries.length === 0) return;

  const plan = planDeviceSync(list ? await deviceList.readEntries(list) : [], expectedEntries);
  const listId = list?.id ?? (await deviceList.createList(color));
  for (const entryId of plan.idsToRemove) await deviceList.removeEntry(entryId);
  for (const entry of plan.entriesToAdd) await deviceList.addEntry(listId, entry);
}

export const deviceReminders = {
  requestPermission: async () => (await deviceList.requestPermission()).granted,

  /** Makes the app's list hold `entries`. Calls run in turn, since an overlap would add duplicates. */
  syncEntries(entries, color) {
    const runSync = () => applyEntries(entries, color);
    lastSync = lastSync.then(runSync, runSync);
    return lastSync;
  },
};
