import { useMutation } from '@tanstack/react-query';

import { useCallOperation } from '../data/useCallOperation';
import { useEngine } from '../data/useEngine';

/** A mutation that deletes the imported `projects`. */
export function useUndoImport(projects, onSuccess) {
  const engine = useEngine();
  const callOperation = useCallOperation();

  async function deleteProject(project) {
    const { name } = engine.getRow('project', project.id) ?? project;
    try {
      await callOperation('projects.delete', { projectId: project.id, name });
    } catch (error) {
      // An earlier attempt, or the user, has already deleted it.
      if (error.reason !== 'no_access') throw error;
    }
  }

  return useMutation({
    async mutationFn() {
      for (const project of projects) await deleteProject(project);
    },
    onSuccess,
  });
}
