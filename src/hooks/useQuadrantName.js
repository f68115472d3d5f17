import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `getName(quadrant)`: the name that `project` gives the quadrant, or the default. */
export function useQuadrantName(project) {
  const { t } = useTranslation();
  const customNames = project?.quadrantNames;
  return useCallback(
    (quadrant) => customNames?.[quadrant] || t(`quadrants.${quadrant}.name`),
    [customNames, t]
  );
}
