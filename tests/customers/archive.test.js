import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/app';

async function openDeviceArchive() {
  await renderApp({ route: 'Devices' });
  await pressControl('Show archive');
}

test('an empty archive says what it holds', async () => {
  await openDeviceArchive();

  expect(await screen.findByText(/Archived records appear here/)).toBeOnTheScreen();
});

test("an empty archive's button returns to the list", async () => {
  await openDeviceArchive();

  await fireEvent.press(await screen.findByText('Leave archive'));

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});
