import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReviewCounts } from '../../hooks/coaching/useReviewCounts';
import { formatNumber } from '../../locales/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';
import { REVIEW_STEP_ICONS } from './reviewIcons';

export function ReviewOverview() {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const counts = useReviewCounts();

  return (
    <>
      <SectionTitle title={t('review.title')} />
      <Text color="muted">{t('review.introduction')}</Text>
      <SettingsGroup>
        {counts.map(({ step, count }) => (
          <SettingsRow
            key={step}
            icon={REVIEW_STEP_ICONS[step]}
            label={t(`review.steps.${step}.title`)}
            description={t(`review.steps.${step}.rule`)}
            trailing={
              count > 0 ? (
                <Text variant="card">{formatNumber(count)}</Text>
              ) : (
                <Icon name="check" color="success" />
              )
            }
          />
        ))}
      </SettingsGroup>
      {counts.some(({ count }) => count > 0) ? (
        <Button label={t('review.start')} onPress={() => navigation.navigate('WeeklyReview')} />
      ) : (
        <Notice tone="success" title={t('review.allClear')} message={t('review.comeBack')} />
      )}
    </>
  );
}
