import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../src/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile passes the MIME type by which Android lists target apps', async () => {
  await sharing.shareFile({ uri: 'file:///jpk.xml', fileName: 'jpk.xml', mimeType: 'text/xml' });

  expect(shareAsync).toHaveBeenCalledWith('file:///jpk.xml', {
    mimeType: 'text/xml',
    dialogTitle: 'jpk.xml',
  });
});

test('shareText passes the text as a message, which both platforms accept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('kopiarki-lodz');

  expect(share).toHaveBeenCalledWith({ message: 'kopiarki-lodz' });
});
