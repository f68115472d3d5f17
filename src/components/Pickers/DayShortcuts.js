import { useTranslation } from 'react-i18next';

import { MONDAY, addDaysToDay, getWeekStartDay } from '../../../domain/days';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

export function DayShortcuts({ day, onSelect }) {
  const { t } = useTranslation('task');
  const today = useToday();
  const shortcuts = [
    { label: t('common:today'), icon: 'sun', value: today },
    { label: t('common:tomorrow'), icon: 'sunrise', value: addDaysToDay(today, 1) },
    {
      label: t('dates.nextWeek'),
      icon: 'chevrons-right',
      value: addDaysToDay(getWeekStartDay(today, MONDAY), 7),
    },
  ];

  return (
    <ChipRow>
      {shortcuts.map(({ label, icon, value }) => (
        <Chip
          key={label}
          label={label}
          icon={icon}
          isSelected={value === day}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
