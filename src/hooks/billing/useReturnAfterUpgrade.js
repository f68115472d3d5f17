import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useGoBack } from '../useGoBack';
import { useProAccess } from './useProAccess';

/** Leaves Upgrade for the `feature` that opened it, once the new plan has reached this device. */
export function useReturnAfterUpgrade({ feature, projectId }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { hasPro } = useProAccess(projectId);
  const [hadProOnOpen] = useState(hasPro);
  const isUnlocked = Boolean(feature) && hasPro && !hadProOnOpen;

  const openFeature = useEffectEvent(() => {
    if (feature === 'gantt' && projectId) {
      navigation.navigate('Project', { projectId, view: 'gantt' }, { pop: true });
    } else {
      goBack();
    }
  });

  useEffect(() => {
    if (isUnlocked) openFeature();
  }, [isUnlocked]);
}
