import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { useAutosavedLine } from '../../hooks/task/useAutosavedLine';
import { useTheme } from '../../theme/ThemeContext';
import { TOUCH_TARGET, radius } from '../../theme/tokens';
import { GrowingInput } from '../ui/GrowingInput';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextInput } from '../ui/TextInput';
import { Touchable } from '../ui/Touchable';

export function ChecklistItem({ item, canEdit, onChange, onOpenMenu }) {
  const { t } = useTranslation('task');
  const { colors } = useTheme();
  const line = useAutosavedLine(item.text, (text) => onChange({ text }));
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={item.done}
        label={item.text}
        disabled={!canEdit}
        onPress={() => onChange({ done: !item.done })}
        style={styles.leading}>
        <Icon
          name={item.done ? 'check-square' : 'square'}
          size={18}
          color={item.done ? 'muted' : 'text'}
        />
      </Touchable>
      <GrowingInput
        isSingleParagraph
        aria-label={t('checklist.item')}
        aria-disabled={!canEdit}
        readOnly={!canEdit}
        scrollEnabled={false}
        maxLength={MAX_TITLE_LENGTH}
        value={line.text}
        onChangeText={line.changeText}
        onBlur={line.endEditing}
        style={[styles.input, item.done && [styles.done, { color: colors.muted }]]}
      />
      {canEdit && (
        <IconButton
          icon="more-horizontal"
          iconSize={16}
          color="muted"
          label={t('checklist.options', { text: item.text })}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

/** Adds its text on Return, on blur and on unmount, so that closing the task loses nothing. */
export function NewChecklistItem({ autoFocus, onAdd }) {
  const { t } = useTranslation('task');
  const [text, setText] = useState('');

  function submitText() {
    if (text.trim()) onAdd(text.trim());
    setText('');
  }

  const submitOnUnmount = useEffectEvent(submitText);
  useEffect(() => () => submitOnUnmount(), []);

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <Icon name="plus" size={18} color="muted" />
      </View>
      <TextInput
        autoFocus={autoFocus}
        aria-label={t('checklist.add')}
        placeholder={t('checklist.add')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        onBlur={submitText}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  leading: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET, paddingTop: 11, paddingBottom: 11 },
  done: { textDecorationLine: 'line-through' },
});
