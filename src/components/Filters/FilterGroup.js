import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';

const COLLAPSED_OPTION_COUNT = 8;

export function FilterGroup({ label, options, selectedValues, onToggle }) {
  const { t } = useTranslation('search');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    ({ value }, index) =>
      isExpanded || index < COLLAPSED_OPTION_COUNT || selectedValues.includes(value)
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <ChipRow>
        {visibleOptions.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
            {...chipProps}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={t('filters.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, paddingHorizontal: spacing.xs },
});
