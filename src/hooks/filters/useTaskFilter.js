import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import {
  clearQueryFilters,
  countActiveFilters,
  parseQuery,
  serializeQuery,
} from '../../../domain/filters/taskQuery';
import { useQueryFilter } from './useQueryFilter';

/** The screen's filters. They live in its `filter` param, so a reload or a link keeps them. */
export function useTaskFilter() {
  const navigation = useNavigation();
  const serializedQuery = useRoute().params?.filter;
  const query = useMemo(() => parseQuery(serializedQuery), [serializedQuery]);

  const setQuery = useCallback(
    (nextQuery) => {
      const json = serializeQuery({ ...nextQuery, text: '' });
      navigation.setParams({ filter: json === '{}' ? undefined : json });
    },
    [navigation]
  );

  return {
    query,
    setQuery,
    filter: useQueryFilter(query),
    activeCount: countActiveFilters(query),
    clearFilters: () => setQuery(clearQueryFilters(query)),
  };
}
