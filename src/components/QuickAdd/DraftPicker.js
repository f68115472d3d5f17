import { useTranslation } from 'react-i18next';

import { DeadlinePicker } from '../Pickers/DeadlinePicker';
import { OwnerPicker } from '../Pickers/OwnerPicker';
import { QuadrantPicker } from '../Pickers/QuadrantPicker';
import { OptionSheet } from '../ui/OptionSheet';

/** The picker for the field of `draft` that `kind` names. `onChoose` receives the new fields. */
export function DraftPicker({ kind, draft, projects, onChoose, onClose }) {
  const { t } = useTranslation('capture');
  const { project } = draft;

  if (kind === 'quadrant') {
    return (
      <QuadrantPicker
        project={project}
        quadrant={draft.quadrant}
        onSelect={(quadrant) => onChoose({ quadrant })}
        onClose={onClose}
      />
    );
  }
  if (kind === 'date') {
    return (
      <DeadlinePicker
        dueDay={draft.dueDay}
        deadline={draft.deadline}
        onSelect={(fields) => onChoose({ dueDay: null, deadline: null, ...fields })}
        onClose={onClose}
      />
    );
  }
  if (kind === 'owner') {
    return (
      <OwnerPicker
        project={project}
        ownerId={draft.ownerId}
        onSelect={(ownerId) => onChoose({ ownerId })}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      isVisible
      title={t('quickAdd.fields.project')}
      options={[
        { value: null, label: t('inbox.name'), icon: 'inbox' },
        ...projects.map(({ id, name }) => ({ value: id, label: name, icon: 'folder' })),
      ]}
      value={project?.id ?? null}
      onChange={(projectId) => onChoose({ projectId })}
      onClose={onClose}
    />
  );
}
