import { OWNER_ROLES } from '../../constants/roles';
import ExportDetailScreen from '../../screens/App/Exports/ExportDetailScreen';
import ExportEditorScreen from '../../screens/App/Exports/ExportEditorScreen';
import ExportListScreen from '../../screens/App/Exports/ExportListScreen';
import ImportScreen from '../../screens/App/Imports/ImportScreen';
import IntegrationScreen from '../../screens/App/Integration/IntegrationScreen';
import WorkspaceArchivesScreen from '../../screens/App/Integration/WorkspaceArchivesScreen';

export const dataRoutes = [
  {
    name: 'Exports',
    component: ExportListScreen,
    menu: { group: 'finance', icon: 'file-export-outline', labelKey: 'exports:title' },
  },
  { name: 'ExportEditor', component: ExportEditorScreen, isModal: true },
  { name: 'ExportDetail', component: ExportDetailScreen },
  {
    name: 'Imports',
    component: ImportScreen,
    menu: { group: 'company', icon: 'file-import-outline', labelKey: 'imports:title' },
  },
  {
    name: 'WorkspaceArchives',
    component: WorkspaceArchivesScreen,
    menu: { group: 'company', icon: 'folder-zip-outline', labelKey: 'integration:archives.title' },
  },
  {
    name: 'Integration',
    component: IntegrationScreen,
    menu: { group: 'company', icon: 'link-variant', labelKey: 'integration:keys.title' },
  },
].map((route) => ({ ...route, roles: OWNER_ROLES }));
