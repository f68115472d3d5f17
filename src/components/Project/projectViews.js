import { spacing } from '../../theme/tokens';
import { createLazyComponent } from '../createLazyComponent';
import { Skeleton } from '../ui/Skeleton';
import { ProjectMatrix } from './ProjectMatrix';

const LoadingView = () => <Skeleton style={{ padding: spacing.gutter }} />;

/** A project's views by their name in the URL. Each gets `{ project, filter, emptyReason }`. */
export const PROJECT_VIEWS = {
  matrix: ProjectMatrix,
  calendar: createLazyComponent(() => import('../Calendar/ProjectCalendar'), LoadingView),
  gantt: createLazyComponent(() => import('../Gantt/ProjectGantt'), LoadingView),
};
