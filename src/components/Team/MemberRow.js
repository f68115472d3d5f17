import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { Avatar } from '../ui/Avatar';
import { SettingsRow } from '../ui/SettingsRow';

/** A member of a project or a team. `isOverLimit` marks one whom a lapse has made read-only. */
export function MemberRow({ member, isOverLimit, ...rowProps }) {
  const { t } = useTranslation('teams');
  const { userId } = useAccount();
  const { id, displayName: name, email, role } = member;
  return (
    <SettingsRow
      leading={<Avatar name={name} size={36} />}
      label={id === userId ? t('members.self', { name }) : name}
      description={[email, isOverLimit && t('members.overLimit')].filter(Boolean).join('\n')}
      valueText={role !== 'member' && t(`roles.${role}`)}
      {...rowProps}
    />
  );
}
