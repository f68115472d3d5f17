import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPassage, splitByMatches } from '../../../domain/search/passages';
import { useIsSelected, useIsSelecting } from '../../store/selectionStore';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { TaskListRow } from '../Task/TaskListRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const SEARCH_SCOPE = 'search';

const SOURCE_ICONS = {
  notes: 'align-left',
  checklist: 'check-square',
  tag: 'tag',
  comment: 'message-circle',
};

function HighlightedText({ text, terms, variant }) {
  const { colors } = useTheme();
  if (terms.length === 0) return text;
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text
        key={index}
        variant={variant}
        weight="bold"
        color="link"
        style={{ backgroundColor: colors.soft }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    )
  );
}

function Passage({ task, comments, terms }) {
  const passage = useMemo(() => findPassage(task, comments ?? [], terms), [task, comments, terms]);
  if (!passage) return null;
  return (
    <View style={styles.passage}>
      <Icon name={SOURCE_ICONS[passage.source]} size={12} color="muted" style={styles.icon} />
      <Text variant="meta" color="muted" numberOfLines={2} style={styles.passageText}>
        <HighlightedText text={passage.text} terms={terms} variant="meta" />
      </Text>
    </View>
  );
}

export const SearchResultRow = memo(function SearchResultRow({
  task,
  comments,
  terms,
  ...rowProps
}) {
  const isSelecting = useIsSelecting(SEARCH_SCOPE);
  const isSelected = useIsSelected(SEARCH_SCOPE, task.id);
  return (
    <TaskListRow
      task={task}
      title={<HighlightedText text={task.title} terms={terms} variant="row" />}
      passage={terms.length > 0 && <Passage task={task} comments={comments} terms={terms} />}
      isSelecting={isSelecting}
      isSelected={isSelected}
      style={styles.row}
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  passage: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  passageText: { flex: 1, minWidth: 0 },
});
