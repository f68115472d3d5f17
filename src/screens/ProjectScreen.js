import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectNotices } from '../components/Project/ProjectNotices';
import { ProjectUnavailable } from '../components/Project/ProjectUnavailable';
import { PROJECT_VIEWS } from '../components/Project/projectViews';
import { ViewHeader } from '../components/Project/ViewHeader';
import { Screen } from '../components/ui/Screen';
import { useOpenUpgrade } from '../hooks/billing/useOpenUpgrade';
import { useProjectAccess } from '../hooks/data/useProjectAccess';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { useProjectMenuActions } from '../hooks/matrix/useProjectMenuActions';
import { useViewFilter } from '../hooks/matrix/useViewFilter';
import { useLeaveLostProject } from '../hooks/teams/useLeaveLostProject';
import { useLayout } from '../hooks/useLayout';

const VIEW_NAMES = Object.keys(PROJECT_VIEWS);

export function ProjectScreen({ route, navigation }) {
  const { project, isPro } = useProjectAccess(route.params.projectId);
  const view = VIEW_NAMES.find((name) => name === route.params.view) ?? 'matrix';
  useLeaveLostProject(Boolean(project));

  if (!project) return <ProjectUnavailable maxWidth={null} />;
  return <LoadedProject project={project} isPro={isPro} view={view} navigation={navigation} />;
}

function LoadedProject({ project, isPro, view, navigation }) {
  const { t } = useTranslation('matrix');
  const { isWide } = useLayout();
  const projectId = project.id;
  const isInProject = useCallback((task) => task.projectId === projectId, [projectId]);
  const isLoading = useSyncStatus(
    (status) => status.isOnline && projectId in status.loadingProjects
  );
  const { filter, emptyReason, filterProps } = useViewFilter(isInProject, isLoading);
  const menuActions = useProjectMenuActions(project, view);
  const openUpgrade = useOpenUpgrade('gantt', projectId);
  const ProjectView = PROJECT_VIEWS[view];

  function selectView(name) {
    if (name === 'gantt' && !isPro) openUpgrade();
    else navigation.setParams({ view: name });
  }

  const options = VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }));
  const header = (
    <ViewHeader
      title={project.name}
      hasBack={!isWide}
      switcher={{ label: t('views.label'), options, value: view, onChange: selectView }}
      filterProps={{ ...filterProps, project }}
      menuLabel={t('projectMenu')}
      menuActions={menuActions}
    />
  );

  return (
    <Screen maxWidth={null} header={header}>
      <ProjectNotices projectId={projectId} />
      <ProjectView project={project} filter={filter} emptyReason={emptyReason} />
    </Screen>
  );
}
