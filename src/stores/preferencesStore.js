import Constants from 'expo-constants';
import { create } from 'zustand';

import { getAdapters } from '../services/adapters';

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES = {
  version: 1,
  theme: 'system',
  language: 'system',
  serverUrl: null,
  hiddenFirstStepsCompanyId: null,
  // From the last sign-in, to fill in the next one.
  workspaceCode: '',
  email: '',
};

export const usePreferencesStore = create(() => DEFAULT_PREFERENCES);

export async function restorePreferences() {
  const storedText = await getAdapters().keyValueStorage.getItem(STORAGE_KEY);
  usePreferencesStore.setState({ ...DEFAULT_PREFERENCES, ...JSON.parse(storedText) });
}

export async function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
  await getAdapters().keyValueStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(usePreferencesStore.getState()),
  );
}

/** Returns the self-hosted server's address, or else the one that the app was built with. */
export function getServerUrl() {
  return usePreferencesStore.getState().serverUrl ?? Constants.expoConfig?.extra?.apiUrl;
}
