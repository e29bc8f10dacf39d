import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, selectOption, server } from '../support/app';
import { addContract, addCopier, buildCounterPrice, waitForRequests } from '../support/contracts';

async function openEditor(device) {
  const contract = addContract(device, { counterPrices: [buildCounterPrice(device)] });
  await renderApp({ route: 'ContractEditor', params: { contractId: contract.id } });
}

async function addPrice(counterName, unitNet) {
  await pressControl('Add price');
  await fillField('Counter name', counterName);
  await fillField('Net price of each further unit', unitNet);
  await pressControl('Done');
}

test('a counter price keeps four decimals', async () => {
  const device = addCopier();
  await openEditor(device);
  await addPrice('Colour', '0,1875');
  await screen.findByText(/0,1875 zł each/);

  await pressControl('Save contract');

  const [{ counterPrices }] = await waitForRequests('update_contract');
  expect(counterPrices).toEqual([
    { deviceId: device.id, counterName: 'Mono', includedUnits: 1000, unitNet: '0.035' },
    { deviceId: device.id, counterName: 'Colour', includedUnits: 0, unitNet: '0.1875' },
  ]);
});

test('a counter cannot have two prices', async () => {
  await openEditor(addCopier());

  await addPrice('mono', '0,04');

  expect(await screen.findByText('This counter already has a price.')).toBeOnTheScreen();
});

test('a device cannot leave the contract while it has a price', async () => {
  const device = addCopier();
  server.addRecord('/devices', { customerId: device.customerId, name: 'Printer' });
  await openEditor(device);
  await pressControl(/Printer/, 'checkbox');
  await screen.findByRole('checkbox', { name: /Printer/, checked: true });
  await pressControl(/Copier/, 'checkbox');
  await screen.findByRole('checkbox', { name: /Copier/, checked: false });

  await pressControl('Save contract');

  expect(
    await screen.findByText(/A price belongs to a device that is not covered/),
  ).toBeOnTheScreen();
});

test('a corrected fee can apply from the start of the contract', async () => {
  await openEditor(addCopier());
  await fillField('Monthly fee, net', '350');
  await selectOption('Prices apply from', 'The start of the contract');

  await pressControl('Save contract');

  expect(await waitForRequests('update_contract')).toEqual([
    { monthlyNet: '350', pricesFrom: null },
  ]);
});
