import { useTranslation } from 'react-i18next';

import { OptionRow } from '../Settings/OptionRow';
import { Avatar } from '../ui/Avatar';
import { SettingsGroup } from '../ui/SettingsGroup';

const ICONS_BY_KIND = { projects: 'grid', teams: 'users' };

function toOption({ id, displayName, email }) {
  return {
    value: id,
    label: displayName,
    description: email,
    leading: <Avatar name={displayName} />,
  };
}

/** Picks the next owner of each shared project and team. */
export function SuccessorSection({ transfers, onSelect }) {
  const { t } = useTranslation('account');
  if (transfers.length === 0) return null;
  return (
    <SettingsGroup title={t('deletion.successors')} footer={t('deletion.successorsHint')}>
      {transfers.map((transfer) => (
        <OptionRow
          key={transfer.key}
          icon={ICONS_BY_KIND[transfer.kind]}
          label={transfer.name}
          description={t(`deletion.kinds.${transfer.kind}`)}
          placeholder={t('deletion.choose')}
          options={transfer.candidates.map(toOption)}
          value={transfer.successorId}
          onChange={(successorId) => onSelect(transfer.key, successorId)}
        />
      ))}
    </SettingsGroup>
  );
}
