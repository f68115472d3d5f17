/** Browsers have no reminders to keep current. */
export function DeviceReminderSync() {
  return null;
}
