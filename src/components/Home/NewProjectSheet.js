import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { listReadOnlyMemberIds } from '../../../domain/plans';
import { nameSchema } from '../../../domain/schemas';
import { useProjectStarter } from '../../hooks/capture/useProjectStarter';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useTeams } from '../../hooks/teams/useTeams';
import { getProjectIcon } from '../Project/projectIcon';
import { StartFromField } from '../Templates/StartFromField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const VISIBILITIES = ['private', 'shared'];

function NewProjectForm({ name, onNameChange, onCreated }) {
  const { t } = useTranslation('home');
  const starter = useProjectStarter();
  const profile = useProfile();
  const now = useNow();
  const teams = useTeams().filter((team) => !listReadOnlyMemberIds(team, now).includes(profile.id));
  const [visibility, setVisibility] = useState('private');
  const [teamId, setTeamId] = useState(profile.teamId);
  const [wasRejected, setWasRejected] = useState(false);
  const isNameValid = nameSchema.safeParse(name).success;

  function createProject() {
    setWasRejected(!isNameValid);
    if (isNameValid) onCreated(starter.createProject({ name: name.trim(), visibility, teamId }));
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('newProject.name')}
        placeholder={t('newProject.placeholder')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        error={wasRejected && !isNameValid && t('newProject.nameRequired')}
        returnKeyType="done"
        onChangeText={onNameChange}
        onSubmitEditing={createProject}
      />
      <SegmentedControl
        label={t('newProject.visibility')}
        options={VISIBILITIES.map((value) => ({
          value,
          label: t(`visibility.${value}`),
          icon: getProjectIcon({ visibility: value }),
        }))}
        value={visibility}
        onChange={setVisibility}
      />
      <Text variant="meta" color="muted" align="center">
        {t(`newProject.${visibility}Hint`)}
      </Text>
      {teams.length > 1 && (
        <View role="group" aria-label={t('newProject.team')}>
          <Text variant="label" color="muted">
            {t('newProject.team')}
          </Text>
          <ChipRow>
            {teams.map((team) => (
              <Chip
                key={team.id}
                label={team.name}
                isSelected={team.id === teamId}
                onPress={() => setTeamId(team.id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <StartFromField source={starter.source} onChange={starter.setSource} />
      <Button label={t('newProject.submit')} onPress={createProject} />
    </>
  );
}

export function NewProjectSheet({ isVisible, onClose, onCreated }) {
  const { t } = useTranslation('home');
  // Kept outside the form, so that the name survives an accidental dismissal.
  const [name, setName] = useState('');

  function handleCreated(projectId) {
    setName('');
    onClose();
    onCreated(projectId);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('newProject.title')}>
      <NewProjectForm name={name} onNameChange={setName} onCreated={handleCreated} />
    </Sheet>
  );
}
