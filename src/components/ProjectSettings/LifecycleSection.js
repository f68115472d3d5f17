import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { useEngine } from '../../hooks/data/useEngine';
import { PROJECT_EXIT_MUTATION_KEY } from '../../hooks/teams/projectExit';
import { showToast } from '../../services/toast';
import { DestructiveRow } from '../Settings/DestructiveRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

/** Archive and delete for the project's owner; leave for everyone else. */
export function LifecycleSection({ project, isOwner }) {
  const { t } = useTranslation('teams');
  const engine = useEngine();
  const { userId } = useAccount();
  const { id: projectId, name, archived } = project;
  const archiveAction = archived ? 'unarchive' : 'archive';
  const exitProps = { mutationKey: PROJECT_EXIT_MUTATION_KEY, textValues: { name } };

  function toggleArchived() {
    engine.update('project', projectId, { archived: !archived });
    showToast({ message: t(`project.${archiveAction}.done`) });
  }

  if (!isOwner) {
    return (
      <SettingsGroup>
        <DestructiveRow
          icon="log-out"
          operation="projects.removeMember"
          input={{ projectId, memberId: userId }}
          textKey="teams:project.leave"
          {...exitProps}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('project.lifecycle')}>
      <SettingsRow
        icon="archive"
        label={t(`project.${archiveAction}.label`)}
        description={t(`project.${archiveAction}.hint`)}
        onPress={toggleArchived}
      />
      <DestructiveRow
        icon="trash-2"
        operation="projects.delete"
        input={{ projectId, name }}
        textKey="teams:project.delete"
        confirmationText={name}
        {...exitProps}
      />
    </SettingsGroup>
  );
}
