import { useTranslation } from 'react-i18next';

import { ProGate } from '../components/Billing/ProGate';
import { CoachRequest } from '../components/Coaching/CoachRequest';
import { Insights } from '../components/Coaching/Insights';
import { ReviewOverview } from '../components/Coaching/ReviewOverview';
import { Webinars } from '../components/Coaching/Webinars';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';

const SECTIONS = [
  { value: 'review', Content: ReviewOverview },
  { value: 'insights', Content: Insights },
  { value: 'webinars', Content: Webinars },
  { value: 'coach', Content: CoachRequest },
];

export function CoachingScreen({ navigation, route }) {
  const { t } = useTranslation('coaching');
  const section = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('title')} />}>
      <ProGate feature="coaching">
        <SegmentedControl
          label={t('title')}
          options={SECTIONS.map(({ value }) => ({ value, label: t(`sections.${value}`) }))}
          value={section.value}
          onChange={(value) => navigation.setParams({ section: value })}
        />
        <section.Content />
      </ProGate>
    </Screen>
  );
}
