import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { createBuyer, createIssuedInvoice } from './invoices';

/** Returns the business date `dayCount` days before today, as "YYYY-MM-DD". */
export function getPastDate(dayCount) {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Warsaw' });
  return formatISO(subDays(parseISO(today), dayCount), { representation: 'date' });
}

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

export function getHeadline(page, label) {
  return page.getByRole('group', { name: label });
}
