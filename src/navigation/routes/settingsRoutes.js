import { OWNER_ROLES } from '../../constants/roles';
import PreferencesScreen from '../../screens/App/More/PreferencesScreen';
import CompanySettingsScreen from '../../screens/App/Settings/CompanySettingsScreen';
import NumberingSettingsScreen from '../../screens/App/Settings/NumberingSettingsScreen';
import ProfileScreen from '../../screens/App/Staff/ProfileScreen';
import StaffDetailScreen from '../../screens/App/Staff/StaffDetailScreen';
import StaffEditorScreen from '../../screens/App/Staff/StaffEditorScreen';
import StaffListScreen from '../../screens/App/Staff/StaffListScreen';
import UnsyncedChangesScreen from '../../screens/App/Sync/UnsyncedChangesScreen';

export const settingsRoutes = [
  {
    name: 'CompanySettings',
    component: CompanySettingsScreen,
    roles: OWNER_ROLES,
    isModal: true,
    menu: {
      group: 'company',
      icon: 'office-building-cog-outline',
      labelKey: 'settings:company.title',
    },
  },
  {
    name: 'NumberingSettings',
    component: NumberingSettingsScreen,
    roles: OWNER_ROLES,
    menu: { group: 'company', icon: 'format-list-numbered', labelKey: 'settings:numbering.title' },
  },
  {
    name: 'Staff',
    component: StaffListScreen,
    roles: OWNER_ROLES,
    menu: { group: 'company', icon: 'badge-account-outline', labelKey: 'staff:title' },
  },
  { name: 'StaffDetail', component: StaffDetailScreen, roles: OWNER_ROLES },
  { name: 'StaffEditor', component: StaffEditorScreen, roles: OWNER_ROLES, isModal: true },
  { name: 'Profile', component: ProfileScreen },
  {
    name: 'Preferences',
    component: PreferencesScreen,
    menu: { group: 'account', icon: 'theme-light-dark', labelKey: 'settings:preferences.title' },
  },
  {
    name: 'UnsyncedChanges',
    component: UnsyncedChangesScreen,
    menu: { group: 'account', icon: 'cloud-sync-outline', labelKey: 'sync:title' },
  },
];
