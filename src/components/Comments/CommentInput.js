import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../../domain/limits';
import { completeMention, findMentionQuery, suggestMentions } from '../../../domain/text/mentions';
import { useAccount } from '../../hooks/data/useAccount';
import { useTextSelection } from '../../hooks/task/useTextSelection';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { TOUCH_TARGET, radius, spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { GrowingInput } from '../ui/GrowingInput';
import { IconButton } from '../ui/IconButton';
import { LengthError } from '../ui/LengthError';
import { MenuRow } from '../ui/MenuRow';

const MAX_SUGGESTION_COUNT = 3;

function MentionSuggestions({ displayNames, onSelect }) {
  if (displayNames.length === 0) return null;
  return (
    <Card style={styles.suggestions}>
      {displayNames.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
        <MenuRow
          key={name}
          label={name}
          leading={<Avatar name={name} size={28} />}
          onPress={() => onSelect(name)}
          style={styles.suggestion}
        />
      ))}
    </Card>
  );
}

export function CommentInput({
  project,
  label,
  text,
  onChangeText,
  submitIcon,
  submitLabel,
  onSubmit,
  autoFocus,
}) {
  const { colors } = useTheme();
  const { userId } = useAccount();
  const { isWide } = useLayout();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const { selection, setSelection, selectionProps } = useTextSelection(text.length);

  const body = text.trim();
  const canSubmit = body !== '' && body.length <= MAX_COMMENT_LENGTH;
  const mention = findMentionQuery(text, selection.end);
  const suggestions = mention ? suggestMentions(mention.query, project.members, userId) : [];

  function insertMention(displayName) {
    const { text: completedText, cursor } = completeMention(text, mention, displayName);
    inputRef.current.focus();
    onChangeText(completedText);
    setSelection({ start: cursor, end: cursor });
  }

  // On a computer, Enter completes a mention or sends, and Shift+Enter starts a new line.
  function handleDesktopKey(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (suggestions.length > 0) insertMention(suggestions[0]);
    else if (canSubmit) onSubmit(body);
  }

  return (
    <>
      <MentionSuggestions displayNames={suggestions} onSelect={insertMention} />
      <LengthError length={body.length} maxLength={MAX_COMMENT_LENGTH} />
      <View style={styles.row}>
        <GrowingInput
          ref={inputRef}
          autoFocus={autoFocus}
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={onChangeText}
          onKeyPress={Platform.OS === 'web' && isWide ? handleDesktopKey : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { backgroundColor: colors.card, borderColor: isFocused ? colors.link : colors.border },
          ]}
          {...selectionProps}
        />
        <IconButton
          variant="gradient"
          icon={submitIcon}
          label={submitLabel}
          disabled={!canSubmit}
          onPress={() => onSubmit(body)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  suggestions: { padding: spacing.xs },
  suggestion: { minHeight: TOUCH_TARGET },
});
