import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';

/** Shows `title` in the browser's tab while the calling screen is focused. */
export function useDocumentTitle(title) {
  // The context is undefined outside a screen, as in the detail pane.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (Platform.OS === 'web') navigation?.setOptions({ title });
  }, [navigation, title]);
}
