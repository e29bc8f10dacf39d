import { screen, waitFor } from '@testing-library/react-native';

import LineRow from '../../src/components/molecules/LineRow';
import { fillField, pressControl, renderApp, server } from '../support/app';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { listRequestBodies } from '../support/requests';

jest.mock('../../src/components/molecules/LineRow', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const KSEF_NUMBER = '7250001004-20270108-0100001AF629-AF';

beforeEach(() => {
  LineRow.mockImplementation(jest.requireActual('../../src/components/molecules/LineRow').default);
});

function addInvoice(fields) {
  const customer = addCustomer({ nip: '1234563218' });
  return server.addRecord('/invoices', {
    type: 'invoice',
    status: 'issued',
    number: 'FV/1/2027',
    customerId: customer.id,
    customerName: customer.name,
    buyer: { name: customer.name, nip: customer.nip },
    paymentMethod: 'transfer',
    lines: [buildOrderLine()],
    totalGross: '246.00',
    isTaxInvoice: true,
    ...fields,
  });
}

async function openInvoice(fields) {
  const invoice = addInvoice(fields);
  return renderApp({ route: 'InvoiceDetail', params: { invoiceId: invoice.id } });
}

/** Issuing gives the draft a balance, and makes the server refuse further updates. */
async function openDraftEditor(fields, role) {
  const draft = addInvoice({ status: 'draft', number: null, ...fields });
  server.setHandler('issue_invoice', () => {
    const number = 'FV/1/2027';
    server.refuseOperation('update_invoice', {
      code: 'invoice_already_issued',
      details: { number },
    });
    return Object.assign(draft, {
      number,
      status: 'issued',
      isReceivable: true,
      balance: '246.00',
    });
  });
  await renderApp({ role, route: 'InvoiceEditor', params: { invoiceId: draft.id } });
}

describe('editor', () => {
  test('a document without lines is not sent', async () => {
    await renderApp({ route: 'InvoiceEditor', params: { type: 'receipt' } });

    await pressControl('Issue receipt');

    expect(await screen.findByText('Add at least one line.')).toBeOnTheScreen();
    expect(server.listCalls('create_invoice')).toEqual([]);
  });

  describe('saving a draft as paid in cash', () => {
    beforeEach(async () => {
      await openDraftEditor();
      await pressControl('Cash', 'radio');
      await pressControl('Save draft');
      await screen.findByText('Draft saved');
    });

    test('sends only the changed field', () => {
      expect(listRequestBodies('update_invoice')).toEqual([{ paymentMethod: 'cash' }]);
    });

    test('records no payment', () => {
      expect(server.listCalls('create_payment')).toEqual([]);
    });
  });

  test('a retry after a lost issue response records the card payment once', async () => {
    await openDraftEditor();
    await pressControl('Card', 'radio');
    server.dropNextResponse('issue_invoice');
    await pressControl('Issue invoice');
    await screen.findByText('Cannot reach the server. Check your connection.');

    await pressControl('Issue invoice');

    await screen.findByText('FV/1/2027 is issued');
    expect(listRequestBodies('create_payment')).toMatchObject([
      { amount: '246.00', method: 'card' },
    ]);
  });

  test('a retry after a lost payment response repeats the payment id', async () => {
    await openDraftEditor({ paymentMethod: 'cash' });
    server.dropNextResponse('create_payment');
    await pressControl('Issue invoice');
    await screen.findByText(/its payment is not confirmed/);

    await pressControl('Issue invoice');

    await screen.findByText('FV/1/2027 is issued');
    expect(server.listRecords('/payments')).toHaveLength(1);
  });

  test('an edit after a lost issue response is refused, not dropped', async () => {
    await openDraftEditor();
    server.dropNextResponse('issue_invoice');
    await pressControl('Issue invoice');
    await screen.findByText('Cannot reach the server. Check your connection.');

    await pressControl('Increase: Service hour');
    await pressControl('Issue invoice');

    expect(await screen.findByText(/already issued as FV\/1\/2027/)).toBeOnTheScreen();
  });

  test('the office is told which company data the owner must add', async () => {
    await openDraftEditor({}, 'office');
    server.refuseOperation('issue_invoice', {
      code: 'missing_invoice_data',
      details: { companyFields: ['nip'], customerFields: [] },
    });

    await pressControl('Issue invoice');

    expect(
      await screen.findByText(/Only the owner can add this company data: NIP/),
    ).toBeOnTheScreen();
  });

  test('issuing needs a connection', async () => {
    await openDraftEditor();
    await screen.findByText('Service hour');

    server.setReachable(false);

    expect(await screen.findByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });

  test('saving a draft needs a connection', async () => {
    await openDraftEditor();
    await screen.findByText('Service hour');

    server.setReachable(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled());
  });

  test('an advance by transfer is preselected as paid', async () => {
    const order = addOrder();
    server.setHandler('get_order_billing', () => ({ orderId: order.id, availableGross: '246.00' }));

    await renderApp({ route: 'InvoiceEditor', params: { type: 'advance', orderId: order.id } });

    expect(await screen.findByRole('checkbox', { name: /Paid now/ })).toBeChecked();
  });

  test('editing one line renders no other line', async () => {
    await openDraftEditor({
      lines: ['First', 'Second', 'Third'].map((name) => buildOrderLine({ name })),
    });
    await pressControl(/^Second/);
    LineRow.mockClear();

    await fillField('Quantity', '7');
    await pressControl('Save');

    await screen.findByText(/^7 h ×/);
    expect(LineRow.mock.calls.map(([props]) => props.title)).toEqual(['Second']);
  });

  test('a correction starts from the current lines and sends only the changed ones', async () => {
    const invoice = addInvoice({
      currentLines: [buildOrderLine({ name: 'Travel' }), buildOrderLine({ name: 'Toner' })],
    });
    server.refuseOperation('create_correction', { code: 'draft_correction_exists' });
    await renderApp({ route: 'InvoiceEditor', params: { correctsId: invoice.id } });

    await pressControl('Returned goods');
    await pressControl('Decrease: Toner');
    await pressControl('Issue correction');

    await screen.findByText(/already has a draft correction/);
    expect(listRequestBodies('create_correction')[0].lines).toMatchObject([
      { correctsLineId: invoice.currentLines[1].id, qty: '1' },
    ]);
  });
});

describe('detail', () => {
  test('a draft is deleted after a confirmation', async () => {
    await openInvoice({ status: 'draft', number: null });

    await pressControl('More actions');
    await pressControl('Delete draft');
    await pressControl('Delete');

    await screen.findByText('Draft deleted');
    expect(server.listRecords('/invoices')).toEqual([]);
  });

  test('a saved KSeF number shows on the invoice', async () => {
    await openInvoice();
    server.setHandler('record_ksef_number', ({ path, body }) =>
      Object.assign(server.findRecord('/invoices', path.invoiceId), body),
    );

    await pressControl(/No KSeF number/);
    await fillField('KSeF number', KSEF_NUMBER);
    await pressControl('Save number');

    expect(await screen.findByText(KSEF_NUMBER)).toBeOnTheScreen();
  });

  test('a KSeF number in use names the invoice that has it', async () => {
    await openInvoice();
    server.refuseOperation('record_ksef_number', {
      code: 'ksef_number_in_use',
      details: { invoices: [{ number: 'FV/7/2027' }] },
    });

    await pressControl(/No KSeF number/);
    await fillField('KSeF number', KSEF_NUMBER);
    await pressControl('Save number');

    expect(await screen.findByText(/already saved on FV\/7\/2027/)).toBeOnTheScreen();
  });

  test('a file that lacks a quoted KSeF number is rebuilt only after a confirmation', async () => {
    await openInvoice();
    server.refuseOperation('get_ksef_file', {
      code: 'ksef_reference_missing',
      details: { invoices: [{ number: 'ZAL/1/2027' }] },
    });
    await pressControl(/No KSeF number/);
    await pressControl('Share FA(3) file');
    await screen.findByText(/This file refers to ZAL\/1\/2027/);
    expect(server.listCalls('rebuild_ksef_file')).toEqual([]);

    await pressControl('Share anyway');

    await waitFor(() => expect(server.listCalls('rebuild_ksef_file')).toHaveLength(1));
  });
});

describe('lists', () => {
  test('the status filter lists only drafts', async () => {
    addInvoice({ customerName: 'Issued buyer' });
    addInvoice({ customerName: 'Drafted buyer', status: 'draft', number: null });
    await renderApp();
    await pressControl('Invoices', 'tab');
    await screen.findByText('Issued buyer');

    await pressControl('Status');
    await pressControl('Draft', 'radio');

    await waitFor(() => expect(screen.queryByText('Issued buyer')).not.toBeOnTheScreen());
    expect(screen.getByText('Drafted buyer')).toBeOnTheScreen();
  });

  test("a technician's order neither shows nor requests invoices", async () => {
    const order = addOrder({ status: 'done', lines: [buildOrderLine()] });

    await renderApp({ role: 'technician', route: 'OrderDetail', params: { orderId: order.id } });

    await screen.findByText('Fault');
    expect(screen.queryByText('Sales documents')).not.toBeOnTheScreen();
    expect(server.listCalls('list_invoices')).toEqual([]);
  });
});
