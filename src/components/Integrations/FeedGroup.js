import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useCredential } from '../../hooks/integrations/useCredential';
import { openUrl } from '../../services/openUrl';
import { SettingsRow } from '../ui/SettingsRow';
import { CredentialGroup } from './CredentialGroup';

/** The calendar feed of `projectId`, or of the user's own tasks without one. */
export function FeedGroup({ projectId, ...groupProps }) {
  const { t } = useTranslation('integrations');
  const state = useCredential('calendar_feed', projectId);
  return (
    <CredentialGroup topic="calendar" state={state} valueLineCount={1} {...groupProps}>
      {/* Android's calendar apps do not handle webcal: links. */}
      {Platform.OS !== 'android' && (
        <SettingsRow
          icon="external-link"
          label={t('calendar.subscribe')}
          onPress={() => openUrl(state.credential.value.replace(/^https?:/, 'webcal:'))}
        />
      )}
    </CredentialGroup>
  );
}
