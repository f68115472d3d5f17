import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnerCandidates } from '../../hooks/task/useOwnerCandidates';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';

export function OwnerPicker({ isVisible = true, project, ownerId, onSelect, onClose }) {
  const { t } = useTranslation('task');
  const candidates = useOwnerCandidates(project);

  function describeCandidate({ isAssignable, role, urgentCount }) {
    if (!isAssignable) return t('owner.overLimit');
    return role === 'viewer' ? t('owner.viewer') : t('owner.workload', { count: urgentCount });
  }

  const memberOptions = candidates.map((candidate) => ({
    value: candidate.id,
    label: candidate.isSelf
      ? t('owner.self', { name: candidate.displayName })
      : candidate.displayName,
    description: describeCandidate(candidate),
    leading: <Avatar name={candidate.displayName} />,
    disabled: !candidate.isAssignable,
  }));

  return (
    <OptionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('fields.owner')}
      options={[
        ...memberOptions,
        {
          value: null,
          label: t('common:noOwner'),
          leading: <Icon name="user-x" color="muted" style={styles.noOwner} />,
        },
      ]}
      value={ownerId}
      onChange={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  noOwner: { width: 32, textAlign: 'center' },
});
