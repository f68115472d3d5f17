import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCopiedTasks } from '../../../domain/templates/projectCopy';
import { listTemplateTasks } from '../../../domain/templates/projectTemplates';
import { useEngine } from '../data/useEngine';

/**
 * What a new project starts from. `source` is `{}` for an empty matrix, `{ templateId }`, or
 * `{ projectId, includesCompleted }` for a copy.
 */
export function useProjectStarter() {
  const { t } = useTranslation('capture');
  const engine = useEngine();
  const [source, setSource] = useState({});
  const { templateId, projectId: originalId, includesCompleted } = source;

  function listTasks(project) {
    if (templateId) {
      const tasks = listTemplateTasks(templateId, (key) =>
        t(`templates.${templateId}.tasks.${key}`)
      );
      return tasks.map((fields) => ({ ...fields, projectId: project.id }));
    }
    const originals = engine.getRows('task').filter((task) => task.projectId === originalId);
    return listCopiedTasks(originals, { project, includesCompleted, now: Date.now() });
  }

  /** Creates the project with the tasks of `source`, and returns its id. */
  function createProject(fields) {
    const quadrantNames = engine.getRow('project', originalId)?.quadrantNames ?? {};
    const projectId = engine.create('project', { ...fields, quadrantNames });
    const tasks = listTasks(engine.getRow('project', projectId));
    if (tasks.length > 0) engine.createMany('task', tasks);
    return projectId;
  }

  return { source, setSource, createProject };
}
