import { lazy } from 'react';

import { ProjectCalendar } from '../Calendar/ProjectCalendar';
import { ProjectMatrix } from './ProjectMatrix';

/** The views of a project, by their name in the URL. Each gets `{ project, filter, emptyReason }`. */
export const PROJECT_VIEWS = {
  matrix: ProjectMatrix,
  calendar: ProjectCalendar,
  gantt: lazy(async () => ({ default: (await import('../Gantt/ProjectGantt')).ProjectGantt })),
};
