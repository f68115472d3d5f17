import { useTranslation } from 'react-i18next';

import { useOwnerCandidates } from '../../hooks/task/useOwnerCandidates';
import { Avatar } from '../ui/Avatar';
import { OptionSheet } from '../ui/OptionSheet';

export function OwnerPicker({ isVisible = true, project, ownerId, onSelect, onClose }) {
  const { t } = useTranslation('task');
  const candidates = useOwnerCandidates(project);

  const memberOptions = candidates.map((candidate) => ({
    value: candidate.id,
    label: candidate.isSelf
      ? t('owner.self', { name: candidate.displayName })
      : candidate.displayName,
    description: candidate.isAssignable
      ? t('owner.workload', { count: candidate.urgentCount })
      : t('owner.overLimit'),
    leading: <Avatar name={candidate.displayName} />,
    disabled: !candidate.isAssignable,
  }));

  return (
    <OptionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('fields.owner')}
      options={[...memberOptions, { value: null, label: t('common:noOwner'), icon: 'user-x' }]}
      value={ownerId}
      onChange={onSelect}
    />
  );
}
