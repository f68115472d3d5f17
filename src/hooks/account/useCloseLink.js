import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that replaces a link's page with the first screen: Home, or Sign in. */
export function useCloseLink() {
  const navigation = useNavigation();
  return useCallback(() => {
    const [firstRouteName] = navigation.getState().routeNames;
    navigation.reset({ routes: [{ name: firstRouteName }] });
  }, [navigation]);
}
