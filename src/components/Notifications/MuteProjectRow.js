import { useTranslation } from 'react-i18next';

import { isProjectMuted } from '../../../domain/notifications/preferences';
import { useEngine } from '../../hooks/data/useEngine';
import { useProfile } from '../../hooks/data/useProfile';
import { SettingsRow } from '../ui/SettingsRow';

export function MuteProjectRow({ projectId }) {
  const { t } = useTranslation('notifications');
  const engine = useEngine();
  const profile = useProfile();
  return (
    <SettingsRow
      icon="bell-off"
      label={t('mute.label')}
      description={t('mute.description')}
      isOn={isProjectMuted(profile, projectId)}
      onToggle={(isMuted) =>
        engine.update('user', profile.id, { mutedProjects: { [projectId]: isMuted } })
      }
    />
  );
}
