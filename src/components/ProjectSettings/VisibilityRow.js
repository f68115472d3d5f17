import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProjectIcon } from '../Project/projectIcon';
import { OperationSheet } from '../Settings/OperationSheet';
import { SettingsRow } from '../ui/SettingsRow';

export function VisibilityRow({ project, canEdit }) {
  const { t } = useTranslation('teams');
  const [isConfirming, setIsConfirming] = useState(false);
  // Fixed when the sheet opens, so that a concurrent change cannot invert the question.
  const [nextVisibility, setNextVisibility] = useState('shared');

  function openSheet() {
    setNextVisibility(project.visibility === 'shared' ? 'private' : 'shared');
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow
        icon={getProjectIcon(project)}
        label={t('project.visibility')}
        description={t(`project.${project.visibility}.hint`)}
        valueText={t(`visibility.${project.visibility}`)}
        onPress={canEdit ? openSheet : undefined}
      />
      <OperationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        operation="projects.setVisibility"
        input={{ projectId: project.id, visibility: nextVisibility }}
        textKey={`teams:project.${nextVisibility}`}
        isDestructive={nextVisibility === 'private'}
      />
    </>
  );
}
