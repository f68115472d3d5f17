import { createLazyComponent } from '../createLazyComponent';
import { Skeleton } from '../ui/Skeleton';

const LoadingForm = () => <Skeleton count={2} height={56} />;

export const LazyQuickAddForm = createLazyComponent(() => import('./QuickAddForm'), LoadingForm);
