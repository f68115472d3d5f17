import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/data/useProfile';
import { formatWeekday } from '../../locales/describeRepeat';
import { useTheme } from '../../theme/ThemeContext';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function WeekdayToggles({ weekdays, onChange }) {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { weekStart } = useProfile();
  const week = Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);

  function toggleWeekday(toggled) {
    const isSelected = (weekday) => weekdays.includes(weekday);
    onChange(
      week.filter((weekday) => (weekday === toggled ? !isSelected(weekday) : isSelected(weekday)))
    );
  }

  return (
    <View role="group" aria-label={t('repeat.weekdays')} style={styles.row}>
      {week.map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            label={formatWeekday(weekday, 'weekdayLong')}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}>
            <View
              style={[
                styles.day,
                { backgroundColor: isChecked ? colors.primary : colors.neutral },
              ]}>
              <Text weight="bold" color={isChecked ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'weekdayNarrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // At 320 points, seven targets fit only by extending into the sheet's padding.
  row: { width: '100%', minWidth: 7 * TOUCH_TARGET, alignSelf: 'center', flexDirection: 'row' },
  target: { flex: 1, paddingHorizontal: 2, borderRadius: radius.control },
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
