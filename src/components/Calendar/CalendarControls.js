import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';

const UNITS = ['month', 'week'];

export function PeriodButtons({ calendar, variant }) {
  const { t } = useTranslation('calendar');
  const { unit, shiftPeriod } = calendar;
  return (
    <>
      <IconButton
        icon="chevron-left"
        variant={variant}
        label={t(`${unit}.previous`)}
        onPress={() => shiftPeriod(-1)}
      />
      <IconButton
        icon="chevron-right"
        variant={variant}
        label={t(`${unit}.next`)}
        onPress={() => shiftPeriod(1)}
      />
    </>
  );
}

/** Shows only while today is outside the visible period. */
export function TodayButton({ calendar }) {
  const { t } = useTranslation();
  const { today, firstDay, lastDay, selectDay } = calendar;
  if (today >= firstDay && today <= lastDay) return null;
  return <Button variant="soft" size="small" label={t('today')} onPress={() => selectDay(today)} />;
}

export function UnitSwitch({ calendar, ...controlProps }) {
  const { t } = useTranslation('calendar');
  return (
    <SegmentedControl
      label={t('unit')}
      options={UNITS.map((value) => ({ value, label: t(`${value}.name`) }))}
      value={calendar.unit}
      onChange={calendar.setUnit}
      {...controlProps}
    />
  );
}
