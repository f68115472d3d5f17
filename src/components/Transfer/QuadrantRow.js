import { useTranslation } from 'react-i18next';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { OptionRow } from '../Settings/OptionRow';

/** An OptionRow for a quadrant, under the names that the optional `project` uses. */
export function QuadrantRow({ project, ...rowProps }) {
  const { t } = useTranslation();
  const getQuadrantName = useQuadrantName(project);
  const options = QUADRANTS.map((quadrant) => ({
    value: quadrant,
    label: getQuadrantName(quadrant),
    description: t(`quadrants.${quadrant}.description`),
  }));
  return <OptionRow options={options} {...rowProps} />;
}
