import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput } from './TextInput';

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="muted" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: isFocused ? colors.link : colors.border },
          Boolean(error) && { borderColor: colors.danger },
          Boolean(trailing) && styles.boxWithTrailing,
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={isLabelHidden ? label : undefined}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="meta" color="danger" style={styles.caption}>
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="meta" color="muted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  boxWithTrailing: { paddingRight: spacing.sm },
  input: { flex: 1, minHeight: CONTROL_HEIGHT - 2 },
  multiline: { minHeight: 104, paddingVertical: spacing.gutter },
});
