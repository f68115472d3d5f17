import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { FilterButton } from '../components/Filters/FilterButton';
import { QuickAddButton } from '../components/QuickAdd/QuickAddButton';
import { SEARCH_SCOPE } from '../components/Search/SearchResultRow';
import { SearchResults } from '../components/Search/SearchResults';
import { SearchShortcuts } from '../components/Search/SearchShortcuts';
import { SearchToolbar } from '../components/Search/SearchToolbar';
import { SelectionBar } from '../components/Selection/SelectionBar';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SearchField } from '../components/ui/SearchField';
import { Skeleton } from '../components/ui/Skeleton';
import { useTaskFilter } from '../hooks/filters/useTaskFilter';
import { useRecentSearches } from '../hooks/search/useRecentSearches';
import { useSearchResults } from '../hooks/search/useSearchResults';
import { useSearchText } from '../hooks/search/useSearchText';
import { useIsLoadingAccount } from '../hooks/sync/useIsLoadingAccount';
import { useOpenTask } from '../hooks/useOpenTask';
import { useIsSelecting } from '../store/selectionStore';
import { spacing } from '../theme/tokens';

function NoResults({ hasText, hasFilters, onClearFilters }) {
  const { t } = useTranslation('search');
  const isLoading = useIsLoadingAccount();
  if (isLoading) return <Skeleton count={5} height={64} style={styles.skeleton} />;
  if (!hasText && !hasFilters) {
    return (
      <FirstSyncGate>
        <EmptyState icon="search" title={t('noTasks.title')} message={t('noTasks.message')} />
      </FirstSyncGate>
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('noResults.title')}
      message={t(hasFilters ? 'noResults.filteredMessage' : 'noResults.message')}
      actionLabel={hasFilters && t('filters.clear')}
      onAction={onClearFilters}
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation('search');
  const { query, setQuery, filter, activeCount, clearFilters } = useTaskFilter();
  const { text, setText, searchText } = useSearchText();
  const { tasks, commentsByTask, terms } = useSearchResults({
    searchText,
    filter,
    sort: query.sort,
    projectIds: query.projectIds,
  });
  const { addRecentSearch } = useRecentSearches();
  const isSelecting = useIsSelecting(SEARCH_SCOPE);
  const openTask = useOpenTask();

  const openResult = useCallback(
    (task) => {
      addRecentSearch(searchText);
      openTask(task.id);
    },
    [addRecentSearch, openTask, searchText]
  );

  function applyQuery(nextQuery) {
    setText(nextQuery.text);
    setQuery(nextQuery);
  }

  return (
    <Screen
      overlay={!isSelecting && <QuickAddButton />}
      header={
        <ScreenHeader
          title={t('tabs.search')}
          actions={
            <FilterButton includesArchived variant="outlined" query={query} onChange={setQuery} />
          }
        />
      }
      footer={<SelectionBar scope={SEARCH_SCOPE} getTaskIds={() => tasks.map(({ id }) => id)} />}>
      <SearchField
        label={t('inputLabel')}
        placeholder={t('placeholder')}
        value={text}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={setText}
        onSubmitEditing={() => addRecentSearch(text)}
        trailing={
          text !== '' && (
            <IconButton icon="x" color="muted" label={t('clearText')} onPress={() => setText('')} />
          )
        }
        style={styles.field}
      />
      <SearchShortcuts query={{ ...query, text: text.trim() }} onChange={applyQuery} />
      {tasks.length > 0 ? (
        <>
          <SearchToolbar
            tasks={tasks}
            sort={query.sort}
            onSortChange={(sort) => setQuery({ ...query, sort })}
          />
          <SearchResults
            tasks={tasks}
            commentsByTask={commentsByTask}
            terms={terms}
            query={query}
            onOpen={openResult}
          />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <NoResults
            hasText={terms.length > 0}
            hasFilters={activeCount > 0}
            onClearFilters={clearFilters}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  skeleton: { margin: spacing.gutter },
});
