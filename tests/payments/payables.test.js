import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, selectOption, server } from '../support/app';
import { listRequestBodies } from '../support/requests';

function addPayable(fields) {
  return server.addRecord('/payables', {
    supplierName: 'Hurt-Tech',
    docNumber: 'FZ/7',
    category: 'Fuel',
    gross: '246.00',
    paid: '0.00',
    balance: '246.00',
    deductionPct: '100',
    ...fields,
  });
}

function openPayable(payable, route = 'PayableDetail') {
  return renderApp({ role: 'office', route, params: { payableId: payable.id } });
}

async function openPaymentSheet() {
  await openPayable(addPayable());
  await pressControl('Record payment');
}

async function submitPaymentWithLostResponse() {
  await openPaymentSheet();
  server.dropNextResponse('create_payment');
  await pressControl('Save payment');
  await screen.findByText(/Cannot reach the server/);
}

describe('payments', () => {
  test('an amount above the balance shows the overpayment', async () => {
    await openPaymentSheet();

    await fillField('Amount', '250');

    expect(await screen.findByText(/This is 4,00.zł more than is left to pay/)).toBeOnTheScreen();
  });

  test('a fraction of a grosz is rejected', async () => {
    await openPaymentSheet();
    await fillField('Amount', '10,005');

    await pressControl('Save payment');

    await screen.findByText('Too many decimal places.');
    expect(listRequestBodies('create_payment')).toEqual([]);
  });

  test('a negative balance is settled with a refund', async () => {
    await openPayable(addPayable({ paid: '250.00', balance: '-4.00' }));

    await pressControl('Record refund');
    await pressControl('Save refund');

    await screen.findByText('Refund of 4,00 zł recorded');
    expect(listRequestBodies('create_payment')).toMatchObject([{ kind: 'refund', amount: '4' }]);
  });

  test('a retry after a lost response records one payment', async () => {
    await submitPaymentWithLostResponse();

    await pressControl('Save payment');

    await screen.findByText('Payment of 246,00 zł recorded');
    expect(server.listRecords('/payments')).toHaveLength(1);
  });

  test('a retry with another amount names the recorded amount', async () => {
    await submitPaymentWithLostResponse();
    await fillField('Amount', '100');

    await pressControl('Save payment');

    expect(await screen.findByText(/already recorded 246,00.zł/)).toBeOnTheScreen();
  });
});

describe('payable editor', () => {
  test('an edit sends only the changed fields', async () => {
    const vatAmounts = [{ vatRate: '23', net: '200.00', vat: '46.00' }];
    await openPayable(addPayable({ vatAmounts, ksefMarker: 'BFK' }), 'PayableEditor');
    await fillField('Document number', 'FZ/8');

    await pressControl('Save purchase');

    await screen.findByText('Purchase saved');
    expect(listRequestBodies('update_payable')).toEqual([{ docNumber: 'FZ/8' }]);
  });

  test('a negative gross is split into negative net and VAT', async () => {
    await openPayable(addPayable(), 'PayableEditor');
    await fillField('Gross amount', '-123');
    await pressControl(/Add VAT and KSeF data/);
    await pressControl('23%');
    await selectOption('If it has no KSeF number', 'BFK: issued outside KSeF');

    await pressControl('Save purchase');

    await screen.findByText('Purchase saved');
    expect(listRequestBodies('update_payable')).toEqual([
      {
        gross: '-123',
        ksefMarker: 'BFK',
        vatAmounts: [{ vatRate: '23', net: '-100', vat: '-23' }],
      },
    ]);
  });

  test('VAT amounts that differ from the gross by one grosz are rejected', async () => {
    const vatAmounts = [{ vatRate: '23', net: '200.00', vat: '46.00' }];
    await openPayable(addPayable({ vatAmounts, ksefMarker: 'BFK' }), 'PayableEditor');
    await fillField('VAT 23%', '46,01');

    await pressControl('Save purchase');

    await screen.findByText('This must equal the net and VAT of all rates.');
    expect(listRequestBodies('update_payable')).toEqual([]);
  });

  test('a duplicate refusal opens the saved document', async () => {
    const { id: payableId, docNumber } = addPayable({ docNumber: 'FZ/1' });
    server.refuseOperation('update_payable', {
      code: 'duplicate_payable',
      details: { payableId, docNumber },
    });
    await openPayable(addPayable(), 'PayableEditor');
    await fillField('Document number', docNumber);
    await pressControl('Save purchase');

    await pressControl('Open the saved document');

    expect(await screen.findByRole('heading', { name: docNumber })).toBeOnTheScreen();
  });
});

test("a payment's note is edited from its row", async () => {
  const payable = addPayable();
  server.addRecord('/payments', { payableId: payable.id, kind: 'payment', note: 'Statement 1' });
  await openPayable(payable);

  await pressControl(/Statement 1/);
  await fillField('Note', 'Statement 2');
  await pressControl('Save');

  expect(await screen.findByText(/Statement 2/)).toBeOnTheScreen();
});
