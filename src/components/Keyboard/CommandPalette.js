import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommands } from '../../hooks/keyboard/useCommands';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { MenuRow } from '../ui/MenuRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const INDEX_STEPS = { ArrowUp: -1, ArrowDown: 1 };

export function CommandPalette({ appCommands, onClose }) {
  const { t } = useTranslation('matrix');
  const listId = useId();
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const commands = useCommands(text, appCommands);
  const activeCommand = commands[activeIndex];

  function runCommand(command) {
    onClose();
    command.run();
  }

  function handleChangeText(value) {
    setText(value);
    setActiveIndex(0);
  }

  function handleKeyPress(event) {
    const step = INDEX_STEPS[event.nativeEvent.key];
    if (!step || commands.length === 0) return;
    event.preventDefault();
    setActiveIndex((activeIndex + step + commands.length) % commands.length);
  }

  return (
    <Sheet isVisible onClose={onClose} label={t('palette.title')}>
      <SearchField
        autoFocus
        label={t('palette.input')}
        role="combobox"
        aria-expanded
        aria-controls={listId}
        aria-activedescendant={activeCommand && `${listId}-${activeIndex}`}
        autoComplete="off"
        blurOnSubmit={false}
        value={text}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
        onSubmitEditing={() => activeCommand && runCommand(activeCommand)}
      />
      <View style={styles.results}>
        <View id={listId} role="listbox" aria-label={t('palette.title')}>
          {commands.map((command, index) => (
            <MenuRow
              key={command.id}
              id={`${listId}-${index}`}
              role="option"
              aria-selected={index === activeIndex}
              tabIndex={-1}
              isSelected={index === activeIndex}
              icon={command.icon}
              label={command.label}
              numberOfLines={1}
              trailing={
                <Text variant="meta" color="muted" numberOfLines={1} style={styles.hint}>
                  {command.hint}
                </Text>
              }
              onPress={() => runCommand(command)}
            />
          ))}
        </View>
        {commands.length === 0 && (
          <EmptyState isCompact icon="search" message={t('palette.empty')} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of a full list, so that the centred dialog keeps still while the user types.
  results: { minHeight: 400 },
  hint: { maxWidth: '35%', paddingRight: spacing.xs },
});
