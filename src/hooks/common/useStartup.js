import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { applyLanguage } from '../../i18n';
import { setAdapters } from '../../services/adapters';
import { restorePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { restoreSession } from '../../stores/sessionStore';
import { themes } from '../../themes';

/** Returns whether the preferences and the session have been read from the phone. */
export function useRestoredState(adapters) {
  const [{ isRestored, error }, setResult] = useState({ isRestored: false });
  useEffect(() => {
    setAdapters(adapters);
    Promise.all([restorePreferences(), restoreSession()]).then(
      () => setResult({ isRestored: true }),
      (restoreError) => setResult({ error: restoreError }),
    );
  }, [adapters]);

  if (error) throw error;
  return isRestored;
}

/** Applies the chosen language and colour scheme, and returns the theme. */
export function useAppliedPreferences(adapters) {
  const themePreference = usePreferencesStore((state) => state.theme);
  const languagePreference = usePreferencesStore((state) => state.language);
  const systemScheme = useColorScheme();

  useEffect(() => {
    applyLanguage(languagePreference);
  }, [languagePreference]);
  useEffect(() => {
    adapters.system.setColorScheme(themePreference);
  }, [adapters, themePreference]);

  return themes[themePreference] ?? themes[systemScheme] ?? themes.light;
}
