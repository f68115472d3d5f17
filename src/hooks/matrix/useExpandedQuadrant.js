import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useHardwareBack } from '../useHardwareBack';

/** The quadrant that fills the screen. It is a route parameter, so a reload keeps it. */
export function useExpandedQuadrant() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const expandedQuadrant = QUADRANTS.find((quadrant) => quadrant === Number(params?.quadrant));

  const collapse = useCallback(() => navigation.setParams({ quadrant: undefined }), [navigation]);
  const toggleExpanded = useCallback(
    (quadrant) => (quadrant === expandedQuadrant ? collapse() : navigation.setParams({ quadrant })),
    [collapse, expandedQuadrant, navigation]
  );
  useHardwareBack(Boolean(expandedQuadrant), collapse);

  return { expandedQuadrant, toggleExpanded };
}
