import { useTranslation } from 'react-i18next';

import { useWeeklyReview } from '../../hooks/coaching/useWeeklyReview';
import { useGoBack } from '../../hooks/useGoBack';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ReviewQuestion } from './ReviewQuestion';
import { ReviewSummary } from './ReviewSummary';

export function ReviewSession({ decisions, saveDecisions }) {
  const { t } = useTranslation('coaching');
  const goBack = useGoBack();
  const review = useWeeklyReview({ decisions, saveDecisions });
  const { task, index, itemCount } = review;

  const header = (
    <ScreenHeader
      hasBack
      title={t('review.title')}
      subtitle={task && t('review.position', { number: index + 1, total: itemCount })}
      actions={
        review.canUndo && (
          <IconButton
            variant="outlined"
            icon="corner-up-left"
            label={t('common:undo')}
            onPress={review.undoDecision}
          />
        )
      }
    />
  );

  return (
    <Screen isScrollable header={header}>
      {task ? (
        <>
          <ProgressBar progress={index / itemCount} label={t('review.progress')} />
          <ReviewQuestion step={review.step} task={task} onAction={review.applyAction} />
          <Button variant="soft" label={t('review.keep')} onPress={review.keepTask} />
          <Button variant="link" label={t('review.skipStep')} onPress={review.skipStep} />
        </>
      ) : (
        <>
          <ReviewSummary changes={review.changes} />
          <Button label={t('common:done')} onPress={goBack} />
        </>
      )}
    </Screen>
  );
}
