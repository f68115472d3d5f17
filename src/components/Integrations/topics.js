import { CHAT_PROVIDERS } from '../../../domain/integrations/records';

// A topic is one row of the Integrations screen, and one section of the `integrations` strings.
export const TOPIC_GROUPS = {
  capture: ['email', 'voice', 'documents'],
  deadlines: ['calendar', 'reminders'],
  chat: CHAT_PROVIDERS,
};

export const TOPIC_ICONS = {
  email: 'mail',
  voice: 'mic',
  documents: 'file-text',
  calendar: 'calendar',
  reminders: 'bell',
  slack: 'slack',
  mattermost: 'message-circle',
  teams: 'message-square',
};
