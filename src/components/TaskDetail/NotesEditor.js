import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { toggleFormat } from '../../../domain/text/formatting';
import { useEngine } from '../../hooks/data/useEngine';
import { useAutosavedText } from '../../hooks/task/useAutosavedText';
import { useTextSelection } from '../../hooks/task/useTextSelection';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FieldBox } from '../ui/FieldBox';
import { GrowingInput } from '../ui/GrowingInput';
import { IconButton } from '../ui/IconButton';
import { LengthError } from '../ui/LengthError';

const FORMATS = ['bold', 'italic', 'list'];

export function NotesEditor({ task, onDone }) {
  const { t } = useTranslation('task');
  const { colors } = useTheme();
  const engine = useEngine();
  const inputRef = useRef(null);
  const notes = useAutosavedText(task.notes, (text, baseNotes) =>
    engine.update('task', task.id, { notes: text }, { baseNotes })
  );
  const { selection, setSelection, selectionProps } = useTextSelection(task.notes.length);
  const [enteredLength, setEnteredLength] = useState(0);
  const [isFocused, setIsFocused] = useState(true);

  // `maxLength` would cut a long paste without a word; this refuses it whole and says why.
  function changeText(text) {
    setEnteredLength(text.length);
    if (text.length <= MAX_NOTES_LENGTH) notes.changeText(text);
  }

  function handleBlur() {
    setIsFocused(false);
    notes.endEditing();
  }

  function applyFormat(format) {
    const result = toggleFormat(notes.text, selection, format);
    inputRef.current.focus();
    changeText(result.text);
    setSelection(result.selection);
  }

  return (
    <FieldBox
      label={t('fields.notes')}
      style={[styles.box, isFocused && { borderColor: colors.link }]}>
      <GrowingInput
        ref={inputRef}
        autoFocus
        scrollEnabled={false}
        aria-label={t('fields.notes')}
        placeholder={t('notes.placeholder')}
        value={notes.text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...selectionProps}
      />
      <LengthError length={enteredLength} maxLength={MAX_NOTES_LENGTH} />
      <View style={styles.toolbar}>
        {FORMATS.map((format) => (
          <IconButton
            key={format}
            icon={format}
            iconSize={18}
            color="muted"
            label={t(`notes.formats.${format}`)}
            onPress={() => applyFormat(format)}
          />
        ))}
        <Button variant="link" label={t('common:done')} onPress={onDone} style={styles.done} />
      </View>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { paddingBottom: spacing.xs },
  input: { minHeight: 88 },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  done: { marginLeft: 'auto' },
});
