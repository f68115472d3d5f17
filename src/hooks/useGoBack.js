import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that goes back, or to Home when a deep link left no history. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Home');
  }, [navigation]);
}
