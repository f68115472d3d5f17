/** Browsers have no reminders API. */
export const deviceReminders = null;
