import { expect } from '@playwright/test';

import { navigate } from './app';

/** 246.00 gross. */
export const LABOUR_LINE = {
  name: 'Naprawa drukarki',
  unit: 'godz.',
  qty: '2',
  unitNet: '100.00',
  vatRate: '23',
};

export function createBuyer(api, fields) {
  return api.post('/customers', {
    name: 'Cukiernia Malina',
    nip: '1234563218',
    address: 'ul. Zielona 5',
    postalCode: '90-601',
    city: 'Łódź',
    ...fields,
  });
}

/** Creates a done order with `LABOUR_LINE`, for a new buyer with `buyerFields`. */
export async function createDoneOrder(api, buyerFields) {
  const buyer = await createBuyer(api, buyerFields);
  const order = await api.post('/orders', {
    customerId: buyer.id,
    location: 'workshop',
    fault: 'Nie pobiera papieru.',
  });
  await api.post(`/orders/${order.id}/lines`, { ...LABOUR_LINE, kind: 'labour' });
  await api.post(`/orders/${order.id}/status`, { status: 'in_progress' });
  return api.post(`/orders/${order.id}/status`, { status: 'done' });
}

/** By default an invoice with `LABOUR_LINE` for a new buyer. With `orderId`, the order's. */
export async function createDraftInvoice(api, fields = {}) {
  if (fields.orderId) return api.post('/invoices', { type: 'invoice', ...fields });
  const customerId = 'customerId' in fields ? fields.customerId : (await createBuyer(api)).id;
  return api.post('/invoices', { type: 'invoice', customerId, lines: [LABOUR_LINE], ...fields });
}

export async function createIssuedInvoice(api, fields) {
  const draft = await createDraftInvoice(api, fields);
  return api.post(`/invoices/${draft.id}/issue`);
}

export async function openInvoice(page, invoice) {
  await navigate(page, 'InvoiceDetail', { invoiceId: invoice.id });
}

/** Waits for the screen of the issued document whose number starts with `numberPrefix`. */
export async function expectIssuedDocument(page, numberPrefix) {
  await expect(page.getByRole('heading', { name: numberPrefix })).toBeVisible();
}

/** Each amount is written as the app shows it, without the currency. */
export async function expectTotals(page, { net, vat, gross }) {
  for (const rowPattern of [`Net ${net}`, `VAT( 23%)? ${vat}`, `Total ${gross}`]) {
    const name = new RegExp(`^${rowPattern} zł$`.replaceAll(' ', '\\s'));
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
}
