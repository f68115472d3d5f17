import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readLines } from '../../../domain/import/readers/lines';
import { DEFAULT_QUADRANT } from '../../../domain/tasks/quadrants';
import { createId } from '../../services/ids';
import { showToast } from '../../services/toast';
import { useEngine } from '../data/useEngine';
import { useOperation } from '../data/useOperation';
import { useStoredDraft } from '../useStoredDraft';

export function usePasteTasks(projectId, onAdded) {
  const { t } = useTranslation('transfer');
  const engine = useEngine();
  const draft = useStoredDraft('pastedTasks', projectId);
  // A retry sends the same id, so the server adds no task twice.
  const [pasteId] = useState(createId);
  const [quadrant, setQuadrant] = useState(DEFAULT_QUADRANT);
  const text = draft.text ?? '';
  const taskCount = useMemo(() => readLines(text).items.length, [text]);

  const { mutate, isPending } = useOperation('transfer.importLines', {
    onSuccess({ taskIds }) {
      const deletions = taskIds.map((id) => ({ id, fields: { deleted: true } }));
      draft.clear();
      onAdded();
      showToast({
        message: t('paste.added', { count: taskIds.length }),
        actionLabel: t('undo'),
        onAction: () => engine.updateMany('task', deletions),
      });
    },
  });

  return {
    text,
    setText: draft.setText,
    quadrant,
    setQuadrant,
    taskCount,
    isPending,
    submit: () => mutate({ projectId, pasteId, text, quadrant }),
  };
}
