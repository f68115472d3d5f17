import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useHardwareBack } from '../useHardwareBack';
import { useLayout } from '../useLayout';

const ALL_QUADRANTS = 'all';

/**
 * The quadrant that fills the screen. It is a route parameter, so a reload keeps it.
 * With large text the first one does by default, because half a screen is narrower than a word.
 */
export function useExpandedQuadrant() {
  const navigation = useNavigation();
  const defaultValue = useLayout().hasLargeText ? QUADRANTS[0] : ALL_QUADRANTS;
  const value = useRoute().params?.quadrant ?? defaultValue;
  const expandedQuadrant = QUADRANTS.find((quadrant) => quadrant === Number(value));

  const toggleExpanded = useCallback(
    (quadrant) => {
      const nextValue = quadrant === expandedQuadrant ? ALL_QUADRANTS : quadrant;
      navigation.setParams({ quadrant: nextValue === defaultValue ? undefined : nextValue });
    },
    [defaultValue, expandedQuadrant, navigation]
  );
  const resetValue = useCallback(() => navigation.setParams({ quadrant: undefined }), [navigation]);
  useHardwareBack(value !== defaultValue, resetValue);

  return { expandedQuadrant, toggleExpanded };
}
