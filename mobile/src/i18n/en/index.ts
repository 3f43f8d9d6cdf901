import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import checklistImport from './import.json';
import insights from './insights.json';
import inspection from './inspection.json';
import overview from './overview.json';
import photos from './photos.json';
import properties from './properties.json';
import reports from './reports.json';
import scanner from './scanner.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import team from './team.json';
import templates from './templates.json';

export const en = {
  auth,
  common,
  errors,
  import: checklistImport,
  insights,
  inspection,
  overview,
  photos,
  properties,
  reports,
  scanner,
  settings,
  sync,
  tasks,
  team,
  templates,
};
