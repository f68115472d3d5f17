import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/data/useAccount';
import { CommentThread } from '../Comments/CommentThread';
import { TaskHistory } from '../History/TaskHistory';
import { SegmentedControl } from '../ui/SegmentedControl';

const TABS = ['comments', 'history'];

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
        <TaskHistory {...sectionProps} />
      )}
    </>
  );
}
