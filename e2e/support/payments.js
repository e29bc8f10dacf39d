import { getPastDate } from './dates';
import { createBuyer, createIssuedInvoice } from './invoices';

/** Issues an invoice of 246.00 that was due yesterday, to a new buyer with `buyerFields`. */
export async function createOverdueInvoice(api, buyerFields) {
  const date = getPastDate(1);
  const buyer = await createBuyer(api, { nip: null, ...buyerFields });
  return createIssuedInvoice(api, {
    customerId: buyer.id,
    issueDate: date,
    saleDate: date,
    dueDate: date,
  });
}

export function createPayment(api, fields) {
  return api.post('/payments', { method: 'transfer', ...fields });
}
