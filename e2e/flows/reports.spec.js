import fs from 'node:fs';

import { clickButton, clickSheetAction, expect, getHeadline, navigate, test } from '../support';
import { createIssuedInvoice } from '../support/invoices';

test('the sales report and both of its files show the same amounts', async ({
  workspace,
  openApp,
}) => {
  await createIssuedInvoice(workspace.owner);
  const page = await openApp('owner');
  await navigate(page, 'Reports');
  await expect(getHeadline(page, 'Net sales')).toContainText('200,00 zł');

  for (const action of ['Share as CSV', 'Share as PDF']) {
    await clickButton(page, 'Share report');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      clickSheetAction(page, action),
    ]);
    expect(fs.readFileSync(await download.path(), 'utf8')).toMatch(/Razem.*200,00.*46,00.*246,00/);
  }
});
