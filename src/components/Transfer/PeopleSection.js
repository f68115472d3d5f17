import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { OptionRow } from '../Settings/OptionRow';
import { Avatar } from '../ui/Avatar';
import { PagedGroup } from './PagedGroup';

export function PeopleSection({ choices, disabled }) {
  const { t } = useTranslation('transfer');
  const { userId } = useAccount();
  const { teams, members, people } = choices;
  if (people.length === 0 && teams.length < 2) return null;

  const memberOptions = [
    ...members.map(({ id, displayName, email }) => ({
      value: id,
      label: id === userId ? t('you') : displayName,
      description: email,
    })),
    { value: null, label: t('noOwner'), description: t('people.nobodyHint') },
  ];
  const names = members
    .filter(({ id }) => id !== userId && people.some(({ memberId }) => memberId === id))
    .map(({ displayName }) => displayName)
    .join(', ');

  return (
    <PagedGroup
      title={t('people.title')}
      footer={names ? t('people.sharedFooter', { names }) : t('people.privateFooter')}
      firstRow={
        teams.length > 1 && (
          <OptionRow
            icon="users"
            label={t('people.team')}
            options={teams.map(({ id, name }) => ({ value: id, label: name }))}
            value={choices.teamId}
            disabled={disabled}
            onChange={choices.selectTeam}
          />
        )
      }
      entries={people}
      renderRow={({ name, taskCount, memberId }) => (
        <OptionRow
          key={name}
          leading={<Avatar name={name} size={36} />}
          label={name}
          description={t('taskCount', { count: taskCount })}
          options={memberOptions}
          value={memberId}
          disabled={disabled}
          onChange={(value) => choices.setMemberId(name, value)}
        />
      )}
    />
  );
}
