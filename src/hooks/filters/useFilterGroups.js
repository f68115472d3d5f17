import { useTranslation } from 'react-i18next';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { STATUSES } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useArchivedProjects } from '../data/useArchivedProjects';
import { useProjects } from '../data/useProjects';
import { useProjectTags } from '../task/useProjectTags';
import { useQuadrantName } from '../useQuadrantName';
import { useProjectMembers } from './useProjectMembers';

/** Returns `{ field, options }` for each list field of `query` that offers a choice. */
export function useFilterGroups(query, { project, includesArchived }) {
  const { t } = useTranslation('search');
  const { userId } = useAccount();
  const projects = useProjects();
  const archivedProjects = useArchivedProjects();
  const members = useProjectMembers({ project, includesArchived });
  const tags = useProjectTags(project?.id);
  const getQuadrantName = useQuadrantName(project);

  const projectOptions = [...projects, ...(includesArchived ? archivedProjects : [])].map(
    ({ id, name, archived }) => ({
      value: id,
      label: archived ? t('filters.archivedProject', { name }) : name,
    })
  );
  const optionsByField = {
    ownerIds: [
      ...members
        .filter(({ id }) => id === userId)
        .map(({ id }) => ({ value: id, label: t('you') })),
      ...members
        .filter(({ id }) => id !== userId)
        .map(({ id, displayName }) => ({ value: id, label: displayName })),
      { value: null, label: t('noOwner') },
    ],
    statuses: STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
    quadrants: QUADRANTS.map((value) => ({
      value,
      label: getQuadrantName(value),
      tone: `q${value}`,
    })),
    projectIds: project ? [] : projectOptions,
    tags: [...new Set([...tags, ...query.tags])].map((value) => ({ value, label: value })),
  };

  return Object.entries(optionsByField)
    .map(([field, options]) => {
      // A saved filter can name a deleted project or a former member, which must stay removable.
      const missingOptions = query[field]
        .filter((value) => !options.some((option) => option.value === value))
        .map((value) => ({ value, label: t('filters.unavailable') }));
      return { field, options: [...options, ...missingOptions] };
    })
    .filter(({ options }) => options.length > 0);
}
