import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { formatClockTime, formatDay } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { FieldBox } from './FieldBox';
import { Icon } from './Icon';

// Values are wall-clock strings, and the pickers work in the device's zone in both directions.
const MODES = {
  date: {
    icon: 'calendar',
    display: 'inline',
    placeholderKey: 'chooseDate',
    pattern: 'yyyy-MM-dd',
    parseValue: (day) => new Date(`${day}T12:00:00`),
    formatValue: (day) => formatDay(day, 'withYear'),
  },
  time: {
    icon: 'clock',
    display: 'spinner',
    placeholderKey: 'chooseTime',
    pattern: 'HH:mm',
    parseValue: (time) => new Date(`2025-01-15T${time}:00`),
    formatValue: formatClockTime,
  },
};

/** The platform's date or time picker: a dialog on Android, and expanded in place on iOS. */
export function PickerInput({ mode, label, value, minimumValue, onChange, disabled, style }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { icon, display, placeholderKey, pattern, parseValue, formatValue } = MODES[mode];

  const currentValue = lightFormat(new Date(), pattern);
  const defaultValue = minimumValue > currentValue ? minimumValue : currentValue;
  const pickerProps = {
    mode,
    value: parseValue(value || defaultValue),
    minimumDate: minimumValue ? parseValue(minimumValue) : undefined,
    onValueChange: (_event, date) => onChange(lightFormat(date, pattern)),
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
      return;
    }
    // The iOS picker emits no event for the value that it starts on.
    if (!value && !isExpanded) onChange(defaultValue);
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={style}>
      <FieldBox
        label={label}
        value={value && formatValue(value)}
        placeholder={t(placeholderKey)}
        trailing={<Icon name={icon} size={18} color="muted" />}
        disabled={disabled}
        onPress={openPicker}
      />
      {isExpanded && !disabled && (
        <DateTimePicker
          {...pickerProps}
          display={display}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      )}
    </View>
  );
}
