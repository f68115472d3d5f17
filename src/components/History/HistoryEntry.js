import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useDiffSentences } from '../../hooks/history/useDiffSentences';
import { useMemberName } from '../../hooks/task/useMemberName';
import { useLayout } from '../../hooks/useLayout';
import { formatDateTime } from '../../locales/format';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FieldBox } from '../ui/FieldBox';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function NotesComparison({ from, to }) {
  const { t } = useTranslation('history');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipRow>
      <Chip icon="columns" label={t('compare')} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('task:fields.notes')}>
        <FieldBox label={t('before')} value={from} placeholder={t('task:notes.empty')} />
        <FieldBox label={t('after')} value={to} placeholder={t('task:notes.empty')} />
      </Sheet>
    </ChipRow>
  );
}

/** One entry of a task's history. The entry for its creation has an empty `diff`. */
export function HistoryEntry({ entry: { changedBy, changedAt, diff }, project, onRestore }) {
  const { t } = useTranslation('history');
  const { timezone } = useProfile();
  const { hasLargeText } = useLayout();
  const now = useNow();
  const name = useMemberName(project)(changedBy);
  const sentences = useDiffSentences(diff, project);
  const time = formatDateTime(changedAt, timezone, now);
  const restoreChip = onRestore && (
    <Chip
      tone="primary"
      label={t('restore')}
      accessibilityLabel={t('restoreVersion', { time })}
      onPress={onRestore}
    />
  );

  return (
    <View role="listitem" style={styles.entry}>
      <Avatar name={project.members[changedBy]?.displayName ?? name} />
      <View style={styles.content}>
        <Text variant="meta" color="muted">
          {name} · {time}
        </Text>
        <Text>{sentences.join('\n') || t('created')}</Text>
        {diff.notes && <NotesComparison {...diff.notes} />}
        {hasLargeText && <ChipRow>{restoreChip}</ChipRow>}
      </View>
      {!hasLargeText && restoreChip}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  content: { flex: 1, gap: 2 },
});
