import { NavigationContext } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { use, useCallback, useSyncExternalStore } from 'react';

export const COVERED_SCREEN_DELAY_MS = 300;

/**
 * The result of a query from sync/liveQueries. Covered screens stay mounted, and would each add to
 * the cost of an edit: they render once the edits pause, or when they regain the focus.
 */
export function useQuerySnapshot(query) {
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      if (!navigation) return query.subscribe(onChange);

      const scheduleChange = debounce(onChange, COVERED_SCREEN_DELAY_MS);
      const removeFocusListener = navigation.addListener('focus', scheduleChange.flush);
      const unsubscribe = query.subscribe((updates) => {
        // A list must not hold a row that `useRow` no longer finds.
        const hasRemoval = updates.some(({ after }) => !after);
        if (hasRemoval || navigation.isFocused()) onChange();
        else scheduleChange();
      });
      return () => {
        unsubscribe();
        removeFocusListener();
        scheduleChange.cancel();
      };
    },
    [navigation, query]
  );

  return useSyncExternalStore(subscribe, query.getSnapshot);
}
