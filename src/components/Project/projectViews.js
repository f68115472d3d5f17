import { loadLazily } from '../lazyScreens';
import { ProjectMatrix } from './ProjectMatrix';

const getCalendar = loadLazily(() => import('../Calendar/ProjectCalendar'));
const getGantt = loadLazily(() => import('../Gantt/ProjectGantt'));

/** A project's views by their name in the URL. Each gets `{ project, filter, emptyReason }`. */
export const PROJECT_VIEWS = { matrix: ProjectMatrix, calendar: getCalendar(), gantt: getGantt() };
