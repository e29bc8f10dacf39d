import { screen } from '@testing-library/react-native';

import { getToday } from '../../src/utils/dates';
import { fillField, pressControl, renderApp } from '../support/app';
import { addContract, addCopier, getOwner } from '../support/contracts';
import { openOrder } from '../support/orders';
import { addOrder, buildOrderLine } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

async function openNewOrder(device, values) {
  await renderApp({
    route: 'OrderEditor',
    params: { customer: getOwner(device), device, ...values },
  });
  await fillField('Fault description', 'Paper jams');
}

describe('the order editor', () => {
  test('has no coverage field without a warranty or a contract', async () => {
    await openNewOrder(addCopier());

    expect(screen.queryByText('Coverage')).toBeNull();
  });

  test('suggests the warranty up to its last day', async () => {
    await openNewOrder(addCopier({ warrantyEnd: getToday() }));

    expect(await screen.findByText(/The device is under warranty until/)).toBeOnTheScreen();
  });

  test('saves the order under the chosen contract', async () => {
    const device = addCopier();
    const contract = addContract(device);
    await openNewOrder(device);

    await pressControl('Copier service', 'radio');
    await screen.findByRole('radio', { name: 'Copier service', checked: true });
    await pressControl('Create order');

    expect(await waitForRequestBodies('create_order')).toMatchObject([
      { coverage: 'contract', contractId: contract.id },
    ]);
  });

  test('refuses a contract that has ended, until the order is a paid one', async () => {
    const device = addCopier();
    const contract = addContract(device, { end: '2020-12-31' });
    await openNewOrder(device, { coverage: 'contract', contractId: contract.id });
    await screen.findByText('The contract is not in force on the day of the visit.');
    await pressControl('Create order');
    await screen.findByText('Check the marked fields.');

    await pressControl('Chargeable', 'radio');
    await screen.findByRole('radio', { name: 'Chargeable', checked: true });
    await pressControl('Create order');

    expect(await waitForRequestBodies('create_order')).toMatchObject([
      { coverage: 'paid', contractId: null },
    ]);
  });
});

describe('the order', () => {
  test('marks a visit beyond the included ones', async () => {
    const { id: contractId } = addContract(addCopier());
    const contractVisit = { contractId, visitNumber: 5, includedVisits: 4, visitPeriod: 'year' };

    await openOrder(addOrder({ coverage: 'contract', contractId, contractVisit }), {
      role: 'owner',
    });

    expect(await screen.findByText('Visit 5 of 4 a year')).toBeOnTheScreen();
    expect(screen.getByText('Over the limit')).toBeOnTheScreen();
  });

  test('offers no invoice for covered work', async () => {
    await openOrder(addOrder({ coverage: 'warranty', status: 'done', lines: [buildOrderLine()] }), {
      role: 'owner',
    });

    await screen.findByText(/Warranty work is not invoiced/);
    expect(screen.queryByRole('button', { name: 'Create a document' })).toBeNull();
  });

  test.each(['Work', 'Signature'])('says on the %s tab that it is not charged', async (tabName) => {
    await openOrder(
      addOrder({
        coverage: 'warranty',
        signature: { signerName: 'Jan Lis', totalGross: '246.00' },
      }),
      { role: 'owner' },
    );
    await pressControl(tabName, 'tab');

    expect(await screen.findByText('Not charged: under warranty')).toBeOnTheScreen();
  });

  test('can become a paid one after the handover', async () => {
    await openOrder(addOrder({ coverage: 'warranty', status: 'handed_over' }), { role: 'office' });

    await pressControl(/Under warranty/);
    await pressControl(/Chargeable/, 'radio');

    expect(await waitForRequestBodies('update_order')).toEqual([
      { coverage: 'paid', contractId: null },
    ]);
  });

  test('stays a paid one once it is invoiced', async () => {
    await openOrder(addOrder({ lines: [buildOrderLine({ invoicedQty: '2' })] }), { role: 'owner' });

    await screen.findByText('Invoiced, so this cannot change');
    expect(screen.queryByRole('button', { name: /Chargeable order/ })).toBeNull();
  });
});
