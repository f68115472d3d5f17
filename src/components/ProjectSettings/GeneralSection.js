import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEngine } from '../../hooks/data/useEngine';
import { useRow } from '../../hooks/data/useRow';
import { MuteProjectRow } from '../Notifications/MuteProjectRow';
import { NameRow } from '../Settings/NameRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { QuadrantNamesRow } from './QuadrantNamesRow';
import { VisibilityRow } from './VisibilityRow';

export function GeneralSection({ project, isOwner }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const engine = useEngine();
  const team = useRow('team', project.teamId);

  function saveName(name, closeSheet) {
    engine.update('project', project.id, { name });
    closeSheet();
  }

  return (
    <SettingsGroup title={t('project.general')}>
      <NameRow
        icon="edit-3"
        label={t('project.name')}
        name={project.name}
        canEdit={isOwner && !project.isInbox}
        onSave={saveName}
      />
      <QuadrantNamesRow project={project} canEdit={isOwner} />
      <VisibilityRow project={project} canEdit={isOwner && !project.isInbox} />
      {team && (
        <SettingsRow
          icon="briefcase"
          label={t('team.title')}
          description={team.name}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      )}
      <MuteProjectRow projectId={project.id} />
    </SettingsGroup>
  );
}
