import { useCallback } from 'react';

import { compareByCreation } from '../../../domain/compareByCreation';
import { isOpen } from '../../../domain/tasks/states';
import { useRows } from '../data/useRows';
import { useInbox } from './useInbox';

/** The Inbox's open tasks, oldest first. */
export function useInboxTasks() {
  const { inboxId } = useInbox();
  const isInInbox = useCallback((task) => task.projectId === inboxId && isOpen(task), [inboxId]);
  return useRows('task', isInInbox, compareByCreation);
}
