import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, selectOption, server } from '../support/app';
import { addContract, addCopier, buildCounterPrice } from '../support/contracts';
import { addCustomer } from '../support/records';
import { listRequestBodies, waitForRequestBodies } from '../support/requests';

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

  const [{ counterPrices }] = await waitForRequestBodies('update_contract');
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

  expect(await waitForRequestBodies('update_contract')).toEqual([
    { monthlyNet: '350', pricesFrom: null },
  ]);
});

test('an edit sends only the changed field', async () => {
  const contract = addContract(addCopier(), { includedVisits: 4 });
  await renderApp({ route: 'ContractEditor', params: { contractId: contract.id } });
  await fillField('Monthly fee, net', '1 250,5');

  await pressControl('Save contract');

  await screen.findByText('Contract saved');
  expect(listRequestBodies('update_contract')).toEqual([{ monthlyNet: '1250.5' }]);
});

test('an end before the start is a field error', async () => {
  const contract = addContract(addCopier(), { start: '2026-03-02', end: '2026-03-01' });
  await renderApp({ route: 'ContractEditor', params: { contractId: contract.id } });

  await pressControl('Save contract');

  expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
});

test("choosing another customer drops the previous customer's devices", async () => {
  const customer = addCustomer();
  addCustomer({ name: 'Jan Lis' });
  server.addRecord('/devices', { customerId: customer.id, name: 'bizhub C258' });
  await renderApp({ route: 'ContractEditor', params: { customer } });
  await pressControl(/bizhub/, 'checkbox');

  await pressControl(`Customer: ${customer.name}`);
  await pressControl(/Jan Lis/);

  expect(await screen.findByText('This customer has no devices yet.')).toBeOnTheScreen();
});

test('a technician reads the coverage and cannot edit it', async () => {
  const contract = addContract(addCopier(), {
    monthlyNet: undefined,
    includedVisits: 4,
    visitPeriod: 'year',
    devices: [{ name: 'bizhub C258' }],
  });

  await renderApp({
    role: 'technician',
    route: 'ContractDetail',
    params: { contractId: contract.id },
  });

  expect(await screen.findByText('4 a year')).toBeOnTheScreen();
  expect(screen.getByText('bizhub C258')).toBeOnTheScreen();
  expect(screen.queryByText('net a month')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit contract' })).not.toBeOnTheScreen();
});
