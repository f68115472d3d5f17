import { useTranslation } from 'react-i18next';

import { assignColumnField, COLUMN_FIELDS } from '../../../domain/import/choices';
import { OptionRow } from '../Settings/OptionRow';
import { SettingsRow } from '../ui/SettingsRow';
import { PagedGroup } from './PagedGroup';

export function ColumnsSection({ preview: { columns, hasHeader }, disabled, onChange }) {
  const { t } = useTranslation('transfer');
  if (columns.length === 0) return null;
  const options = COLUMN_FIELDS.map((value) => ({ value, label: t(`columns.fields.${value}`) }));

  return (
    <PagedGroup
      title={t('columns.title')}
      firstRow={
        hasHeader !== null && (
          <SettingsRow
            label={t('columns.hasHeader')}
            isOn={hasHeader}
            disabled={disabled}
            onToggle={(isOn) => onChange({ hasHeader: isOn, columns: [] })}
          />
        )
      }
      entries={columns}
      renderRow={({ name, example, field }) => (
        <OptionRow
          key={name}
          label={name}
          description={example}
          options={options}
          value={field}
          disabled={disabled}
          onChange={(value) => onChange({ columns: assignColumnField(columns, name, value) })}
        />
      )}
    />
  );
}
