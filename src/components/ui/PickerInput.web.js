import { useState } from 'react';

import { daySchema } from '../../../domain/schemas';
import { useTheme } from '../../theme/ThemeContext';
import { fonts, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { FieldBox } from './FieldBox';

const INPUT_STYLE = {
  minWidth: 0,
  // The target extends over the box's label and padding, which keeps the box's height.
  position: 'relative',
  minHeight: TOUCH_TARGET,
  marginBlock: -spacing.md,
  padding: 0,
  border: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function PickerInput({ mode, label, value, minimumValue, onChange, disabled, style }) {
  const { colors, isDark } = useTheme();
  // Holds incomplete input, such as the year 0020 on the way to 2027, until it is valid.
  const [draft, setDraft] = useState(null);

  function handleChange({ target }) {
    const isComplete =
      mode === 'date' ? daySchema.safeParse(target.value).success : target.value !== '';
    const isValid = isComplete && target.validity.valid;
    setDraft(isValid ? null : target.value);
    if (isValid) onChange(target.value);
  }

  return (
    <FieldBox label={label} style={style}>
      <input
        type={mode}
        aria-label={label}
        value={draft ?? value ?? ''}
        min={minimumValue ?? undefined}
        max={mode === 'date' ? '2999-12-31' : undefined}
        disabled={disabled}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
        style={{ ...INPUT_STYLE, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </FieldBox>
  );
}
