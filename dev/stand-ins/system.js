export const system = {
  async openSettings() {
    window.alert('On a phone, this opens the system settings of Serwo.');
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  async setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};
