import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReviewCounts } from '../../hooks/coaching/useReviewCounts';
import { GradientBanner } from '../ui/GradientBanner';

export function WeeklyReviewBanner() {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const first = useReviewCounts().find(({ count }) => count > 0);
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
