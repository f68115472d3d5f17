import account from './account.json';
import attachments from './attachments.json';
import auth from './auth.json';
import billing from './billing.json';
import calendar from './calendar.json';
import capture from './capture.json';
import clients from './clients.json';
import coaching from './coaching.json';
import comments from './comments.json';
import common from './common.json';
import desktop from './desktop.json';
import gantt from './gantt.json';
import history from './history.json';
import home from './home.json';
import integrations from './integrations.json';
import matrix from './matrix.json';
import notifications from './notifications.json';
import people from './people.json';
import reports from './reports.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import task from './task.json';
import teams from './teams.json';
import transfer from './transfer.json';

export const en = {
  account,
  attachments,
  auth,
  billing,
  calendar,
  capture,
  clients,
  coaching,
  comments,
  common,
  desktop,
  gantt,
  history,
  home,
  integrations,
  matrix,
  notifications,
  people,
  reports,
  search,
  settings,
  sync,
  task,
  teams,
  transfer,
};
