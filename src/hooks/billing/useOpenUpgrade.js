import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens Upgrade, which returns to `feature` after a purchase. */
export function useOpenUpgrade(feature, projectId) {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('Upgrade', { feature, ...(projectId && { projectId }) }),
    [navigation, feature, projectId]
  );
}
