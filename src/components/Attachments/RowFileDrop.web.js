import { useEffect, useEffectEvent } from 'react';

import { useAttachFiles } from '../../hooks/attachments/useAttachFiles';
import { useOpenTask } from '../../hooks/useOpenTask';
import { subscribeToRowFileDrop } from '../../services/fileDrop.web';
import { useTheme } from '../../theme/ThemeContext';

/** Attaches files dropped on a task's row, and opens the task, which shows their progress. */
export function RowFileDrop() {
  const outlineColor = useTheme().colors.link;
  const attachFiles = useAttachFiles();
  const openTask = useOpenTask();

  const handleFiles = useEffectEvent((taskId, files) => {
    attachFiles(taskId, files);
    openTask(taskId);
  });

  useEffect(
    () => subscribeToRowFileDrop((taskId, files) => handleFiles(taskId, files), outlineColor),
    [outlineColor]
  );
  return null;
}
