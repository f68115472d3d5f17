import { useState } from 'react';

import { OptionSheet } from '../ui/OptionSheet';
import { SettingsRow } from '../ui/SettingsRow';

/** Shows the selected one of `options`, or `placeholder`, and changes it in a sheet. */
export function OptionRow({ label, options, value, placeholder, onChange, ...rowProps }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SettingsRow
        label={label}
        valueText={selectedOption?.label ?? placeholder}
        onPress={() => setIsChoosing(true)}
        {...rowProps}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
