import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { foldText } from '../../../domain/search/foldText';
import { useEngine } from '../data/useEngine';

const STORAGE_KEY = 'recentSearches';
const QUERY_KEY = ['local', STORAGE_KEY];
const MAX_SEARCH_COUNT = 6;

/** The account's latest search texts on this device, newest first. */
export function useRecentSearches() {
  const { local } = useEngine();
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await local.get(STORAGE_KEY)) ?? [],
  });
  const { mutate: storeSearches } = useMutation({
    mutationFn: (searches) => local.set(STORAGE_KEY, searches),
    onMutate: (searches) => queryClient.setQueryData(QUERY_KEY, searches),
  });

  const addRecentSearch = useCallback(
    (text) => {
      const search = text.trim();
      if (!search) return;
      const others = (queryClient.getQueryData(QUERY_KEY) ?? []).filter(
        (other) => foldText(other) !== foldText(search)
      );
      storeSearches([search, ...others].slice(0, MAX_SEARCH_COUNT));
    },
    [queryClient, storeSearches]
  );

  return { recentSearches, addRecentSearch, clearRecentSearches: () => storeSearches([]) };
}
