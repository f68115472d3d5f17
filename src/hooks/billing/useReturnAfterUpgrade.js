import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { isPro } from '../../../domain/plans';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useRow } from '../data/useRow';
import { useGoBack } from '../useGoBack';

/** Leaves Upgrade for the `feature` that opened it, once the new plan has reached this device. */
export function useReturnAfterUpgrade({ feature, projectId }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const profile = useProfile();
  const project = useRow('project', projectId);
  const hasPro = isPro(project ?? profile, useNow());
  const [hadProOnOpen] = useState(hasPro);
  const isUnlocked = Boolean(feature) && hasPro && !hadProOnOpen;

  const openFeature = useEffectEvent(() => {
    // Task Detail opens Upgrade for its dependency field, which belongs to the same feature.
    const isOpenedFromTask = navigation.getState().routes.at(-2)?.name === 'Task';
    if (feature === 'gantt' && projectId && !isOpenedFromTask) {
      navigation.navigate('Project', { projectId, view: 'gantt' }, { pop: true });
    } else {
      goBack();
    }
  });

  useEffect(() => {
    if (isUnlocked) openFeature();
  }, [isUnlocked]);
}
