import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTimeZoneLabel, useTimeZoneSearch } from '../../hooks/settings/useTimeZoneSearch';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { SearchField } from '../ui/SearchField';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';

function TimeZoneList({ value, onSelect }) {
  const { t } = useTranslation('settings');
  const { searchText, setSearchText, options } = useTimeZoneSearch(value);

  const renderOption = ({ item }) => (
    <MenuRow
      role="radio"
      aria-checked={item.name === value}
      isSelected={item.name === value}
      label={item.label}
      description={item.description}
      trailing={item.name === value && <Icon name="check" color="link" />}
      onPress={() => onSelect(item.name)}
    />
  );

  return (
    <>
      <SearchField label={t('timeZone.search')} value={searchText} onChangeText={setSearchText} />
      <View role="radiogroup" style={styles.list}>
        <VirtualList
          data={options}
          keyExtractor={({ name }) => name}
          renderItem={renderOption}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<EmptyState isCompact icon="globe" message={t('timeZone.noMatch')} />}
        />
      </View>
    </>
  );
}

export function TimeZoneRow({ value, onChange }) {
  const { t } = useTranslation('settings');
  const [isChoosing, setIsChoosing] = useState(false);

  function selectTimeZone(name) {
    setIsChoosing(false);
    onChange(name);
  }

  return (
    <>
      <SettingsRow
        icon="globe"
        label={t('timeZone.title')}
        description={t('timeZone.hint')}
        valueText={getTimeZoneLabel(value)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        isScrollable={false}
        onClose={() => setIsChoosing(false)}
        title={t('timeZone.title')}>
        <TimeZoneList value={value} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: 380, flexShrink: 1, marginHorizontal: -spacing.md },
});
