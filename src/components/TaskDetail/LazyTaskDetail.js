import { createLazyComponent } from '../createLazyComponent';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

function LoadingTask() {
  return (
    <Screen isScrollable>
      <Skeleton />
    </Screen>
  );
}

export const LazyTaskDetail = createLazyComponent(() => import('./TaskDetail'), LoadingTask);
