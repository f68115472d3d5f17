import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuickAdd } from '../../hooks/capture/useQuickAdd';
import { closeQuickAdd } from '../../store/quickAddStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';
import { DraftChips } from './DraftChips';
import { DraftPicker } from './DraftPicker';
import { TokenInput } from './TokenInput';

const MAX_TEXT_LENGTH = 2_000;

function getHintKey(text, draft) {
  if (!draft.project && /(?:^|\s)@/.test(draft.title)) return 'quickAdd.ownerNeedsProject';
  return text === '' ? 'quickAdd.syntaxHint' : null;
}

export function QuickAddForm({ text, onChangeText, defaults, staysOpen, onCreated }) {
  const { t } = useTranslation('capture');
  const form = useQuickAdd({ text, onChangeText, defaults, onCreated });
  const [pickerKind, setPickerKind] = useState(null);
  const { draft } = form;
  const hintKey = getHintKey(text, draft);
  const inputRef = useRef(null);

  // A chip or a picker takes the focus in a browser, and Enter should still add the task after it.
  useEffect(() => {
    if (!pickerKind) inputRef.current.focus();
  }, [pickerKind, draft.tokens.length]);

  function submitDraft() {
    inputRef.current.focus();
    form.submitDraft({ staysOpen });
  }

  return (
    <>
      <TokenInput
        ref={inputRef}
        autoFocus
        aria-label={t('quickAdd.input')}
        placeholder={t('quickAdd.placeholder')}
        maxLength={MAX_TEXT_LENGTH}
        text={text}
        tokens={draft.tokens}
        onChangeText={(value) => onChangeText(value.replace(/[\r\n\t]/g, ' '))}
        onSubmit={submitDraft}
      />
      {form.excessLength > 0 && (
        <Text role="alert" variant="meta" color="danger">
          {t('quickAdd.tooLong', { count: form.excessLength })}
        </Text>
      )}
      {hintKey && (
        <Text variant="meta" color="muted">
          {t(hintKey)}
        </Text>
      )}
      {draft.completions.length > 0 && (
        <ChipRow role="group" aria-label={t('quickAdd.suggestions')}>
          {draft.completions.map((completion) => (
            <Chip
              key={completion.id}
              icon="corner-down-left"
              label={completion.name}
              onPress={() => onChangeText(completion.text)}
            />
          ))}
        </ChipRow>
      )}
      <DraftChips draft={draft} onOpenPicker={setPickerKind} onDismiss={form.dismissTokens} />
      <View style={styles.actions}>
        {staysOpen && <Button variant="soft" label={t('common:close')} onPress={closeQuickAdd} />}
        <Button
          label={t('quickAdd.submit')}
          disabled={!form.canSubmit}
          onPress={submitDraft}
          style={styles.submit}
        />
      </View>
      {pickerKind && (
        <DraftPicker
          kind={pickerKind}
          draft={draft}
          projects={form.projects}
          onChoose={(fields) => form.chooseFields(pickerKind, fields)}
          onClose={() => setPickerKind(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  submit: { flexGrow: 1 },
});
