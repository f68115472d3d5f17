import { useTranslation } from 'react-i18next';

import { compareByName } from '../../../domain/compareByName';
import { serializeQuery } from '../../../domain/filters/taskQuery';
import { isLive } from '../../../domain/tasks/states';
import { showToast } from '../../services/toast';
import { useEngine } from '../data/useEngine';
import { useRows } from '../data/useRows';

export function useSavedFilters() {
  const { t } = useTranslation('search');
  const engine = useEngine();
  const savedFilters = useRows('savedFilter', isLive, compareByName);

  function saveFilter(name, query) {
    engine.create('savedFilter', { name, query: serializeQuery(query) });
    showToast({ message: t('saved.created'), tone: 'success' });
  }

  function removeFilter({ id }) {
    const setDeleted = (deleted) => engine.update('savedFilter', id, { deleted });
    setDeleted(true);
    showToast({
      message: t('saved.removed'),
      actionLabel: t('undo'),
      onAction: () => setDeleted(false),
    });
  }

  return { savedFilters, saveFilter, removeFilter };
}
