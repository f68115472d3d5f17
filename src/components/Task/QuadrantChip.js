import { useQuadrantName } from '../../hooks/useQuadrantName';
import { Chip } from '../ui/Chip';

export function QuadrantChip({ quadrant, project, ...chipProps }) {
  const getQuadrantName = useQuadrantName(project);
  return (
    <Chip size="small" label={getQuadrantName(quadrant)} tone={`q${quadrant}`} {...chipProps} />
  );
}
