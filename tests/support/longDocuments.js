import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { renderApp, server, waitForQueries } from './app';
import { addCustomer, buildOrderLine } from './records';
import { addWarehouse } from './stock';

async function openEditor(route, params) {
  await renderApp({ route, params });
  await screen.findByText('Item 0');
  await waitForQueries();
}

/** Opens a draft invoice whose lines are named "Item 0", "Item 1" and so on. */
export function openInvoiceEditor(lineCount) {
  const customer = addCustomer();
  const { id } = server.addRecord('/invoices', {
    type: 'invoice',
    status: 'draft',
    customerId: customer.id,
    customerName: customer.name,
    lines: times(lineCount, (index) => buildOrderLine({ name: `Item ${index}` })),
  });
  return openEditor('InvoiceEditor', { invoiceId: id });
}

/** Opens a draft stocktake with the same line names. */
export function openStocktakeEditor(lineCount) {
  const { id } = server.addRecord('/stock-docs', {
    type: 'INW',
    status: 'draft',
    warehouseId: addWarehouse().id,
    lines: times(lineCount, (index) => ({
      productId: randomUUID(),
      name: `Item ${index}`,
      unit: 'szt.',
      qty: '2',
      bookQty: '2',
    })),
  });
  return openEditor('StockDocumentEditor', { stockDocumentId: id });
}
