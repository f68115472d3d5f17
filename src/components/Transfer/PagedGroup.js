import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { SettingsGroup } from '../ui/SettingsGroup';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 50;

/** A group that renders its `entries` a page at a time, as a file can yield thousands. */
export function PagedGroup({ entries, renderRow, firstRow, ...groupProps }) {
  const { t } = useTranslation('transfer');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = entries.length - visibleCount;
  return (
    <SettingsGroup {...groupProps}>
      {firstRow}
      {entries.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SettingsGroup>
  );
}
