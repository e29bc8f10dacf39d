import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
