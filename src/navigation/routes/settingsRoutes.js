import PreferencesScreen from '../../screens/App/More/PreferencesScreen';
import UnsyncedChangesScreen from '../../screens/App/Sync/UnsyncedChangesScreen';

export const settingsRoutes = [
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
