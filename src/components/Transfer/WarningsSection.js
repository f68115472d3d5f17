import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/Icon';
import { SettingsRow } from '../ui/SettingsRow';
import { PagedGroup } from './PagedGroup';

export function WarningsSection({ warnings }) {
  const { t } = useTranslation('transfer');
  if (warnings.length === 0) return null;
  return (
    <PagedGroup
      title={t('attention.title', { count: warnings.length })}
      entries={warnings}
      renderRow={({ line, title, reason, value }, index) => (
        <SettingsRow
          key={index}
          leading={<Icon name="alert-triangle" size={18} color="warning" />}
          label={title || t('attention.file')}
          description={t(`warnings.${reason}`, { value })}
          valueText={line && t('attention.line', { line })}
        />
      )}
    />
  );
}
