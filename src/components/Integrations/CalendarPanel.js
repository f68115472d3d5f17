import { useTranslation } from 'react-i18next';

import { compareByCreation } from '../../../domain/compareByCreation';
import { useRow } from '../../hooks/data/useRow';
import { useRows } from '../../hooks/data/useRows';
import { FeedGroup } from './FeedGroup';
import { SetupSteps } from './SetupSteps';

const isProjectFeed = ({ kind, projectId }) => kind === 'calendar_feed' && Boolean(projectId);

function ProjectFeed({ projectId }) {
  const { t } = useTranslation('integrations');
  const project = useRow('project', projectId);
  if (!project) return null;
  return (
    <FeedGroup
      projectId={projectId}
      label={project.name}
      description={t('calendar.projectDescription')}
    />
  );
}

export function CalendarPanel() {
  const { t } = useTranslation('integrations');
  const projectFeeds = useRows('integration', isProjectFeed, compareByCreation);
  return (
    <>
      <FeedGroup />
      {projectFeeds.map(({ projectId }) => (
        <ProjectFeed key={projectId} projectId={projectId} />
      ))}
      <SetupSteps
        title={t('setUp')}
        steps={t('calendar.steps', { returnObjects: true }).map((text) => ({ text }))}
        footer={t('calendar.footer')}
      />
    </>
  );
}
