import { CHAT_PROVIDERS } from '../../../domain/integrations/records';
import { useRows } from '../data/useRows';
import { useHasSynced } from '../sync/useHasSynced';
import { useDeviceReminders } from './useDeviceReminders';

const isEnabled = (integration) => integration.enabled;

/** Whether each topic that has a switch is on. Empty before the first sync. */
export function useIntegrationStates() {
  const integrations = useRows('integration', isEnabled);
  const reminders = useDeviceReminders();
  const hasSynced = useHasSynced();
  if (!hasSynced) return {};

  const hasKind = (kind) => integrations.some((integration) => integration.kind === kind);
  const isLinked = (provider) => integrations.some((link) => link.provider === provider);

  return {
    email: hasKind('email_in'),
    voice: hasKind('voice'),
    calendar: hasKind('calendar_feed'),
    ...(reminders.isSupported && { reminders: reminders.isOn }),
    ...Object.fromEntries(CHAT_PROVIDERS.map((provider) => [provider, isLinked(provider)])),
  };
}
