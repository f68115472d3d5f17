import { useNavigation, useRoute } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 25;
// Browsers limit how often a page may replace its URL.
const URL_DELAY_MS = 400;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, delayMs));
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
  return debouncedValue;
}

/** The typed `text` and its debounced `searchText`. The screen's `q` param keeps it for a reload. */
export function useSearchText() {
  const navigation = useNavigation();
  const paramText = String(useRoute().params?.q ?? '');
  const [text, setText] = useState(paramText);
  const urlText = useDebouncedValue(text, URL_DELAY_MS);

  useEffect(() => {
    if (urlText !== paramText) navigation.setParams({ q: urlText || undefined });
  }, [navigation, paramText, urlText]);

  return { text, setText, searchText: useDebouncedValue(text, SEARCH_DELAY_MS) };
}
