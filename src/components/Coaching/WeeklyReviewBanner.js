import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReviewCounts } from '../../hooks/coaching/useReviewCounts';
import { useHasSynced } from '../../hooks/sync/useHasSynced';
import { GradientBanner } from '../ui/GradientBanner';

export function WeeklyReviewBanner() {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const first = useReviewCounts().find(({ count }) => count > 0);
  const hasSynced = useHasSynced();
  if (!hasSynced) return null;

  return (
    <GradientBanner
      title={t('review.title')}
      message={
        first
          ? t(`review.steps.${first.step}.summary`, { count: first.count })
          : t('review.allClear')
      }
      onPress={() => navigation.navigate('Coaching')}
    />
  );
}
