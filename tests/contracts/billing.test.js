import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { addDaysToDate, getBusinessDate, getMonthStart } from '../../src/utils/dates';
import { fillField, pressControl, renderApp, server } from '../support/app';
import { addCopier, buildCounterPrice } from '../support/contracts';
import { listRequestBodies, waitForRequestBodies } from '../support/requests';

const MONTH = getMonthStart(-1).slice(0, 7);
const LAST_DAY = addDaysToDate(getMonthStart(), -1);

function openBilling(run, otherRun = {}) {
  server.setHandler('create_billing_run', ({ body }) => (body.month === MONTH ? run : otherRun));
  return renderApp({ role: 'office', route: 'Billing' });
}

function buildUnreadContract(kind) {
  const missingReadings = [{ ...buildCounterPrice(addCopier()), kind, readingDate: LAST_DAY }];
  return { contractId: randomUUID(), code: 'missing_readings', missingReadings };
}

function listDraftRequests() {
  return listRequestBodies('create_billing_run').filter(({ dryRun }) => !dryRun);
}

test('the preview shows the calculation and creates no draft', async () => {
  const usage = { ...buildCounterPrice(addCopier()), unitCount: 5321, allowance: 1000 };

  await openBilling({ invoices: [{ usages: [usage] }] });

  await screen.findByText(/\(5 321 − 1 000 included\) × 0,035 zł/);
  expect(listDraftRequests()).toEqual([]);
});

test('drafts are created for the previous month', async () => {
  await openBilling({ invoices: [{}, {}] });

  await pressControl('Create 2 drafts');

  await screen.findByText('2 drafts created');
  expect(listDraftRequests()).toEqual([{ month: MONTH }]);
});

test("a missing reading is dated at the month's last day", async () => {
  await openBilling({ skippedContracts: [buildUnreadContract('monthly')] });
  await pressControl('Enter');
  await fillField('Mono', '15321');

  await pressControl('Save readings');

  const [{ readAt }] = await waitForRequestBodies('create_counter_reading');
  expect(getBusinessDate(readAt)).toBe(LAST_DAY);
});

test('billing without readings applies to one contract', async () => {
  const contract = buildUnreadContract('monthly');
  await openBilling({ invoices: [{}], skippedContracts: [contract] });

  await pressControl('Bill without these readings');
  await pressControl('Create draft');

  await screen.findByText('1 draft created');
  expect(listDraftRequests()).toEqual([
    { month: MONTH, contractId: contract.contractId, allowMissingReadings: true },
  ]);
});

test('a closing reading cannot be skipped', async () => {
  await openBilling({ skippedContracts: [buildUnreadContract('closing')] });

  await screen.findByText(/Closing reading for/);
  expect(screen.queryByRole('button', { name: 'Bill without these readings' })).toBeNull();
});

test('a refused draft is listed with its reason', async () => {
  const invoice = { id: randomUUID(), status: 'draft' };
  server.setHandler('issue_billing_drafts', () => ({
    refusedDrafts: [{ id: invoice.id, error: { code: 'seller_is_vat_exempt' } }],
  }));
  await openBilling({ skippedContracts: [{ code: 'already_billed', invoice }] });

  await pressControl('Issue 1 invoice');
  await pressControl('Issue');

  expect(await screen.findByText(/Your company is exempt from VAT/)).toBeOnTheScreen();
});

test('an unbilled earlier month is pointed out', async () => {
  await openBilling({ invoices: [{}] }, { invoices: [{}, {}] });

  expect(await screen.findByText(/2 contracts have no issued invoice/)).toBeOnTheScreen();
});
