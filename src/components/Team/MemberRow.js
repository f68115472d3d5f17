import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { usePerson } from '../../hooks/people/usePerson';
import { ActionMenu } from '../ui/ActionMenu';
import { Avatar } from '../ui/Avatar';
import { SettingsRow } from '../ui/SettingsRow';

/**
 * A member of a project or a team. A press opens their page, or a menu if there are `actions`.
 * `isOverLimit` marks one whom a lapse has made read-only.
 */
export function MemberRow({ member, isOverLimit, actions }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { id, displayName: name, email, role } = member;
  const hasPage = Boolean(usePerson(id).person);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const openPage = hasPage ? () => navigation.navigate('Person', { userId: id }) : undefined;
  const pageAction = hasPage && { label: t('members.openPage'), icon: 'user', onPress: openPage };

  return (
    <>
      <SettingsRow
        leading={<Avatar name={name} size={36} />}
        label={id === userId ? t('members.self', { name }) : name}
        description={[email, isOverLimit && t('members.overLimit')].filter(Boolean).join('\n')}
        valueText={role !== 'member' && t(`roles.${role}`)}
        onPress={actions.length > 0 ? () => setIsMenuVisible(true) : openPage}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={[pageAction, ...actions]}
      />
    </>
  );
}
