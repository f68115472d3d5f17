import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useEngine } from '../../hooks/data/useEngine';
import { useLiveQuery } from '../../hooks/data/useLiveQuery';
import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useMemberName } from '../../hooks/task/useMemberName';
import { useCopyText } from '../../hooks/useCopyText';
import { formatDateTime } from '../../locales/format';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ErrorState } from '../ui/ErrorState';
import { FieldBox } from '../ui/FieldBox';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MarkdownText } from './MarkdownText';

function ReplacedNotesList({ task, project, canEdit, onRestore }) {
  const { t } = useTranslation('task');
  const { timezone } = useProfile();
  const now = useNow();
  const getMemberName = useMemberName(project);
  const copyText = useCopyText();
  const { rows, isLoading, error, retry } = useLiveQuery({
    path: `tasks/${task.id}/replacedNotes`,
    orderBy: ['replacedAt', 'desc'],
  });

  if (error) return <ErrorState isCompact error={error} onRetry={retry} />;
  if (isLoading) return <Skeleton count={1} />;

  return rows.map(({ id, notes, replacedAt, replacedBy }) => (
    <FieldBox
      key={id}
      label={t('replaced.entry', {
        name: getMemberName(replacedBy),
        time: formatDateTime(replacedAt, timezone, now),
      })}>
      <MarkdownText text={notes} isSelectable />
      <ChipRow>
        {canEdit && notes !== task.notes && (
          <Chip
            icon="rotate-ccw"
            tone="primary"
            label={t('replaced.restore')}
            onPress={() => onRestore(notes)}
          />
        )}
        <Chip icon="copy" label={t('common:copy')} onPress={() => copyText(notes)} />
      </ChipRow>
    </FieldBox>
  ));
}

export function ReplacedNotes({ task, ...listProps }) {
  const { t } = useTranslation('task');
  const engine = useEngine();
  const [isOpen, setIsOpen] = useState(false);

  function openList() {
    // Blurring ends the notes draft, which would otherwise hide restored text.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function restoreNotes(notes) {
    // An empty base marks the present notes as unseen, so they are kept in this list in turn.
    engine.update('task', task.id, { notes }, { baseNotes: '' });
    setIsOpen(false);
  }

  return (
    <>
      <ChipRow>
        <Chip icon="layers" label={t('replaced.open')} onPress={openList} />
      </ChipRow>
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('replaced.title')}>
        <Text color="muted">{t('replaced.message')}</Text>
        <ReplacedNotesList task={task} onRestore={restoreNotes} {...listProps} />
      </Sheet>
    </>
  );
}
