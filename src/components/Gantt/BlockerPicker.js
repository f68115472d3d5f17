import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOpen } from '../../../domain/tasks/states';
import { useOperation } from '../../hooks/data/useOperation';
import { useDeadlineLabel } from '../../hooks/useDeadlineLabel';
import { useLayout } from '../../hooks/useLayout';
import { useTaskSuggestions } from '../../hooks/useTaskSuggestions';
import { describeError } from '../../locales/describeError';
import { spacing } from '../../theme/tokens';
import { DeadlineChip } from '../Task/DeadlineChip';
import { EmptyState } from '../ui/EmptyState';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

const INLINE_REASONS = ['dependency_cycle', 'too_many_blockers', 'blocker_unavailable'];
const MAX_CANDIDATE_COUNT = 20;

function CandidateRow({ task, ...rowProps }) {
  const deadline = useDeadlineLabel(task);
  // Beside a chip, the title's column can be narrower than a word.
  const deadlineProps = useLayout().isNarrow
    ? { description: deadline?.label }
    : { trailing: <DeadlineChip task={task} /> };
  return <MenuRow label={task.title} {...deadlineProps} {...rowProps} />;
}

export function BlockerPicker({ task, onClose }) {
  const { t } = useTranslation('gantt');
  const [text, setText] = useState('');
  const { id: taskId, projectId, blockedBy } = task;
  const isCandidate = useCallback(
    (row) =>
      row.projectId === projectId &&
      row.id !== taskId &&
      isOpen(row) &&
      !blockedBy.includes(row.id),
    [blockedBy, projectId, taskId]
  );
  const candidates = useTaskSuggestions(text, isCandidate, MAX_CANDIDATE_COUNT);
  const link = useOperation('gantt.addBlocker', {
    inlineReasons: INLINE_REASONS,
    onSuccess: onClose,
  });

  return (
    <Sheet isVisible onClose={onClose} title={t('waitsOn.pickerTitle')}>
      <SearchField label={t('waitsOn.search')} value={text} onChangeText={setText} />
      {INLINE_REASONS.includes(link.error?.reason) && (
        <Notice tone="danger" message={describeError(link.error)} />
      )}
      {candidates.length === 0 && (
        <EmptyState isCompact icon="search" message={t('waitsOn.empty')} />
      )}
      <View style={styles.list}>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.id}
            task={candidate}
            disabled={link.isPending}
            onPress={() => link.mutate({ taskId, blockerId: candidate.id })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
});
