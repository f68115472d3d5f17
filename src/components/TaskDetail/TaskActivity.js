import { Suspense, lazy } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { CommentThread } from '../Comments/CommentThread';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';

const TABS = ['comments', 'history'];

const TaskHistory = lazy(async () => ({
  default: (await import('../History/TaskHistory')).TaskHistory,
}));

export function TaskActivity({ tab, onChangeTab, onEditComment, ...sectionProps }) {
  const { t } = useTranslation('task');
  const { isClient } = useAccount();
  if (isClient) return <CommentThread {...sectionProps} />;

  return (
    <>
      <SegmentedControl
        label={t('activity')}
        options={TABS.map((value) => ({ value, label: t(`${value}:title`) }))}
        value={tab}
        onChange={onChangeTab}
      />
      {tab === 'comments' ? (
        <CommentThread {...sectionProps} onEdit={onEditComment} />
      ) : (
        <Suspense fallback={<Skeleton count={2} />}>
          <TaskHistory {...sectionProps} />
        </Suspense>
      )}
    </>
  );
}
