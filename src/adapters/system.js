import { Appearance, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),

  /** Applies `colorScheme` ("light", "dark" or "system") to the keyboard and native dialogs. */
  async setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
