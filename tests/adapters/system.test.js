import { Appearance, Linking } from 'react-native';

import { system } from '../../src/adapters/system';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the color scheme %s is applied as %s', async (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  await system.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('openSettings opens the settings of the app', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockImplementationOnce((url) => Promise.reject(new Error(`Cannot open ${url}`)));

  await expect(system.openUrl('tel:601200101')).rejects.toThrow('Cannot open tel:601200101');
});
