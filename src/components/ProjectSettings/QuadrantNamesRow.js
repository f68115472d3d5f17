import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUADRANT_NAME_LENGTH } from '../../../domain/limits';
import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useEngine } from '../../hooks/data/useEngine';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function QuadrantNamesRow({ project, canEdit }) {
  const { t } = useTranslation('teams');
  const engine = useEngine();
  const getQuadrantName = useQuadrantName(project);
  const [isEditing, setIsEditing] = useState(false);
  const [editedNames, setEditedNames] = useState({});

  function saveNames() {
    const entries = Object.entries(editedNames).map(([quadrant, name]) => [
      quadrant,
      name.trim() || null,
    ]);
    engine.update('project', project.id, { quadrantNames: Object.fromEntries(entries) });
    setIsEditing(false);
    setEditedNames({});
  }

  return (
    <>
      <SettingsRow
        icon="grid"
        label={t('project.quadrantNames')}
        description={QUADRANTS.map(getQuadrantName).join(' · ')}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      <Sheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('project.quadrantNames')}
        footer={<Button label={t('save')} onPress={saveNames} />}>
        {QUADRANTS.map((quadrant) => (
          <TextField
            key={quadrant}
            label={t(`quadrants.${quadrant}.description`)}
            placeholder={t(`quadrants.${quadrant}.name`)}
            maxLength={MAX_QUADRANT_NAME_LENGTH}
            value={editedNames[quadrant] ?? project.quadrantNames[quadrant] ?? ''}
            onChangeText={(name) => setEditedNames({ ...editedNames, [quadrant]: name })}
          />
        ))}
        <Text variant="meta" color="muted" align="center">
          {t('project.quadrantNamesHint')}
        </Text>
      </Sheet>
    </>
  );
}
