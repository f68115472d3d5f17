import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** Picks one of `options` and closes. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectValue(optionValue) {
    onClose();
    onChange(optionValue);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup" style={styles.list}>
        {options.map(({ value: optionValue, ...rowProps }) => {
          const isSelected = optionValue === value;
          return (
            <MenuRow
              key={String(optionValue)}
              role="radio"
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
