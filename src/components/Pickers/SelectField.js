import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { FieldBox } from '../ui/FieldBox';

/** A field box under an invisible system picker, which takes the press and opens its own menu. */
export function SelectField({ label, options, value, onChange, disabled, style }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      <View aria-hidden style={styles.fill}>
        <FieldBox
          label={label}
          value={options.find((option) => option.value === value).label}
          style={[styles.fill, isFocused && { borderColor: colors.primary }]}
        />
      </View>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        enabled={!disabled}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        dropdownIconColor={colors.card}
        style={[StyleSheet.absoluteFill, styles.picker]}>
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  picker: Platform.select({
    // TalkBack skips a view whose opacity is 0.
    android: { color: 'transparent' },
    default: { opacity: 0, cursor: 'pointer', width: '100%', height: '100%' },
  }),
});
