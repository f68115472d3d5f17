import { useTranslation } from 'react-i18next';

import { ClientLinksSection } from '../components/ClientLinks/ClientLinksSection';
import { ProjectIntegrationsSection } from '../components/Integrations/ProjectIntegrationsSection';
import { ProjectUnavailable } from '../components/Project/ProjectUnavailable';
import { ReadOnlyNotice } from '../components/Project/ReadOnlyNotice';
import { GeneralSection } from '../components/ProjectSettings/GeneralSection';
import { LifecycleSection } from '../components/ProjectSettings/LifecycleSection';
import { MembersSection } from '../components/ProjectSettings/MembersSection';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useProjectAccess } from '../hooks/data/useProjectAccess';
import { useLeaveLostProject } from '../hooks/teams/useLeaveLostProject';

export function ProjectSettingsScreen({ route }) {
  const { t } = useTranslation('teams');
  const { project, isOwner, readOnlyReason } = useProjectAccess(route.params.projectId);
  useLeaveLostProject(Boolean(project));
  if (!project) return <ProjectUnavailable />;

  const isShareable = !project.isInbox;
  return (
    <Screen
      isScrollable
      header={<ScreenHeader hasBack title={t('project.title')} subtitle={project.name} />}>
      {readOnlyReason === 'project_archived' && <ReadOnlyNotice projectId={project.id} />}
      <GeneralSection project={project} isOwner={isOwner} />
      {isShareable && <MembersSection project={project} isOwner={isOwner} />}
      {isShareable && isOwner && <ClientLinksSection project={project} />}
      <ProjectIntegrationsSection project={project} />
      {isShareable && <LifecycleSection project={project} isOwner={isOwner} />}
    </Screen>
  );
}
