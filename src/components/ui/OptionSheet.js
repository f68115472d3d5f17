import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** Picks one of `options` and closes, or with `isMultiple` toggles entries of the array `value`. */
export function OptionSheet({
  options,
  value,
  onChange,
  isMultiple = false,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const selectedValues = isMultiple ? value : [value];

  function selectValue(optionValue) {
    if (!isMultiple) {
      onClose();
      onChange(optionValue);
    } else if (value.includes(optionValue)) {
      onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  return (
    <Sheet
      onClose={onClose}
      footer={isMultiple && <Button label={t('done')} onPress={() => onClose()} />}
      {...sheetProps}>
      {children}
      <View role={isMultiple ? 'group' : 'radiogroup'} style={styles.list}>
        {options.map(({ value: optionValue, ...rowProps }) => {
          const isSelected = selectedValues.includes(optionValue);
          return (
            <MenuRow
              key={String(optionValue)}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              isSelected={isSelected}
              trailing={isSelected && <Icon name="check" color="link" />}
              onPress={() => selectValue(optionValue)}
              {...rowProps}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, marginHorizontal: -spacing.md },
});
