import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SORTS } from '../../../domain/filters/sorts';
import { useEditableProjects } from '../../hooks/data/useEditableProjects';
import { formatNumber } from '../../locales/format';
import { useIsSelecting, useSelectionStore } from '../../store/selectionStore';
import { spacing } from '../../theme/tokens';
import { ExportResultsButton } from '../Transfer/ExportResultsButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { PinnedContent } from '../ui/PinnedContent';
import { Text } from '../ui/Text';
import { SEARCH_SCOPE } from './SearchResultRow';

export function SearchToolbar({ tasks, sort, onSortChange }) {
  const { t } = useTranslation('search');
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const isSelecting = useIsSelecting(SEARCH_SCOPE);
  const startSelecting = useSelectionStore((state) => state.start);
  const stopSelecting = useSelectionStore((state) => state.clear);
  const editableProjectIds = new Set(useEditableProjects().map((project) => project.id));
  const hasEditableTask = tasks.some((task) => editableProjectIds.has(task.projectId));
  const sortLabel = t(`sort.${sort}`);

  return (
    <View style={styles.toolbar}>
      <PinnedContent>
        <Text aria-live="polite" variant="row" color="muted" style={styles.count}>
          {t('resultCount', { count: tasks.length, total: formatNumber(tasks.length) })}
        </Text>
        <Button
          variant="link"
          icon="arrow-down"
          label={sortLabel}
          accessibilityLabel={t('sort.current', { sort: sortLabel })}
          onPress={() => setIsChoosingSort(true)}
        />
      </PinnedContent>
      {(isSelecting || hasEditableTask) && (
        <IconButton
          icon="check-square"
          iconSize={18}
          color="link"
          label={t('select')}
          isActive={isSelecting}
          onPress={() => (isSelecting ? stopSelecting() : startSelecting(SEARCH_SCOPE))}
        />
      )}
      <ExportResultsButton tasks={tasks} />
      <OptionSheet
        isVisible={isChoosingSort}
        title={t('sort.title')}
        options={SORTS.map((value) => ({
          value,
          label: t(`sort.${value}`),
          description: t(`sort.${value}Hint`),
        }))}
        value={sort}
        onChange={onSortChange}
        onClose={() => setIsChoosingSort(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.lg,
    paddingBottom: 2,
  },
  count: { flex: 1 },
});
