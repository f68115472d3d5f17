import { useTranslation } from 'react-i18next';

import { DEADLINE_RANGES } from '../../../domain/filters/dueRange';
import { useFilterGroups } from '../../hooks/filters/useFilterGroups';
import { DateInput } from '../ui/DateInput';
import { FilterGroup } from './FilterGroup';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((entry) => entry !== value) : [...values, value];
}

export function FilterPanel({ query, onChange, project, includesArchived = false }) {
  const { t } = useTranslation('search');
  const groups = useFilterGroups(query, { project, includesArchived });
  const updateQuery = (fields) => onChange({ ...query, ...fields });

  function toggleDeadlineRange(range) {
    updateQuery({
      deadlineRange: range === query.deadlineRange ? null : range,
      from: null,
      to: null,
    });
  }

  return (
    <>
      <FilterGroup
        label={t('filters.deadline')}
        options={DEADLINE_RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        selectedValues={[query.deadlineRange]}
        onToggle={toggleDeadlineRange}
      />
      {query.deadlineRange === 'custom' && (
        <>
          <DateInput
            label={t('filters.from')}
            value={query.from}
            onChange={(from) =>
              updateQuery({ from, to: query.to && query.to < from ? null : query.to })
            }
          />
          <DateInput
            label={t('filters.to')}
            value={query.to}
            minimumDay={query.from}
            onChange={(to) => updateQuery({ to })}
          />
        </>
      )}
      {groups.map(({ field, options }) => (
        <FilterGroup
          key={field}
          label={t(`filters.${field}`)}
          options={options}
          selectedValues={query[field]}
          onToggle={(value) => updateQuery({ [field]: toggleValue(query[field], value) })}
        />
      ))}
    </>
  );
}
