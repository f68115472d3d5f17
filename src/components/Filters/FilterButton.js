import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clearQueryFilters, countActiveFilters } from '../../../domain/filters/taskQuery';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { FilterPanel } from './FilterPanel';

/** Opens the filter panel. Each choice applies at once, so the list behind the panel follows. */
export function FilterButton({ query, onChange, variant, style, ...panelProps }) {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = countActiveFilters(query);
  const closePanel = () => setIsOpen(false);

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="soft"
        label={t('filters.clear')}
        disabled={activeCount === 0}
        onPress={() => onChange(clearQueryFilters(query))}
        style={styles.action}
      />
      <Button label={t('filters.apply')} onPress={closePanel} style={styles.action} />
    </View>
  );

  return (
    <>
      <IconButton
        icon="sliders"
        label={t('filters.title')}
        variant={variant}
        badgeCount={activeCount}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} onClose={closePanel} title={t('filters.title')} footer={footer}>
        <FilterPanel query={query} onChange={onChange} {...panelProps} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
