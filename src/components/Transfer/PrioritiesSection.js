import { useTranslation } from 'react-i18next';

import { PagedGroup } from './PagedGroup';
import { QuadrantRow } from './QuadrantRow';

export function PrioritiesSection({ choices, disabled }) {
  const { t } = useTranslation('transfer');
  if (choices.priorities.length === 0) return null;
  return (
    <PagedGroup
      title={t('priorities.title')}
      entries={choices.priorities}
      renderRow={({ name, taskCount, quadrant }) => (
        <QuadrantRow
          key={name}
          label={name || t('priorities.none')}
          description={t('taskCount', { count: taskCount })}
          value={quadrant}
          disabled={disabled}
          onChange={(value) => choices.setQuadrant(name, value)}
        />
      )}
    />
  );
}
