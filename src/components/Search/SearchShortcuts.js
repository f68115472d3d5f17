import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  countActiveFilters,
  EMPTY_QUERY,
  parseQuery,
  serializeQuery,
} from '../../../domain/filters/taskQuery';
import { useRecentSearches } from '../../hooks/search/useRecentSearches';
import { useSavedFilters } from '../../hooks/search/useSavedFilters';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { SaveFilterSheet } from './SaveFilterSheet';

function ChipStrip({ label, children }) {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}>
        {children}
      </ScrollView>
    </View>
  );
}

/** Saved filters, and recent searches while nothing is searched. `query` includes the text. */
export function SearchShortcuts({ query, onChange }) {
  const { t } = useTranslation('search');
  const { savedFilters, saveFilter, removeFilter } = useSavedFilters();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const [isSaving, setIsSaving] = useState(false);

  const isSearching = query.text !== '' || countActiveFilters(query) > 0;
  const isApplied = (savedFilter) => savedFilter.query === serializeQuery(query);
  const canSave = isSearching && !savedFilters.some(isApplied);

  return (
    <>
      {(canSave || savedFilters.length > 0) && (
        <ChipStrip label={t('saved.title')}>
          {canSave && (
            <Chip
              icon="plus"
              tone="primary"
              label={t('saved.save')}
              onPress={() => setIsSaving(true)}
            />
          )}
          {savedFilters.map((savedFilter) => {
            const isSelected = isApplied(savedFilter);
            return (
              <Chip
                key={savedFilter.id}
                icon="bookmark"
                tone="primary"
                label={savedFilter.name}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? EMPTY_QUERY : parseQuery(savedFilter.query))}
                onRemove={isSelected ? () => removeFilter(savedFilter) : undefined}
                style={styles.chip}
              />
            );
          })}
        </ChipStrip>
      )}
      {!isSearching && recentSearches.length > 0 && (
        <ChipStrip label={t('recent.title')}>
          {recentSearches.map((text) => (
            <Chip
              key={text}
              icon="clock"
              label={text}
              onPress={() => onChange({ ...query, text })}
              style={styles.chip}
            />
          ))}
          <Button
            variant="link"
            label={t('clear')}
            accessibilityLabel={t('recent.clear')}
            onPress={clearRecentSearches}
          />
        </ChipStrip>
      )}
      {isSaving && (
        <SaveFilterSheet
          onSave={(name) => saveFilter(name, query)}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: 240 },
});
