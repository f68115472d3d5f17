import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme/ThemeContext';
import { Button } from '../ui/Button';
import { FieldBox } from '../ui/FieldBox';
import { Sheet } from '../ui/Sheet';

// The wheel reports each value that it rests on, so only the button commits one.
function WheelForm({ label, options, value, onSubmit }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <Picker
        accessibilityLabel={label}
        selectedValue={draftValue}
        onValueChange={(selectedValue) => setDraftValue(selectedValue)}
        itemStyle={{ color: colors.text }}>
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <Button label={t('save')} onPress={() => onSubmit(draftValue)} />
    </>
  );
}

export function SelectField({ label, options, value, onChange, disabled, style }) {
  const [isOpen, setIsOpen] = useState(false);

  function submitValue(selectedValue) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <FieldBox
        label={label}
        value={options.find((option) => option.value === value).label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <WheelForm label={label} options={options} value={value} onSubmit={submitValue} />
      </Sheet>
    </>
  );
}
