import { findDefaultProject } from '../../../domain/integrations/defaultProject';
import { useEngine } from '../data/useEngine';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useProjects } from '../data/useProjects';

/** Where tasks from mail, chat, voice and links go. `project` is undefined for the Inbox. */
export function useDefaultProject() {
  const engine = useEngine();
  const profile = useProfile();
  return {
    project: findDefaultProject(profile, useProjects(), useNow()),
    setProjectId: (defaultProjectId) => engine.update('user', profile.id, { defaultProjectId }),
  };
}
