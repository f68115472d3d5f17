import { useState } from 'react';

import { useRow } from '../data/useRow';
import { useLeaveLostProject } from './useLeaveLostProject';

/** Returns to Home when the user loses access to the project of the `task` on screen. */
export function useLeaveLostTask(task) {
  // A task leaves the device with its project, so the project's id is kept.
  const [projectId, setProjectId] = useState(task?.projectId);
  if (task && task.projectId !== projectId) setProjectId(task.projectId);
  useLeaveLostProject(Boolean(useRow('project', projectId)));
}
