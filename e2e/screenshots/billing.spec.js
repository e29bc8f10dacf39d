import { clickButton, defineScenes } from '../support';
import { createCopier, createCopierContract } from '../support/billing';
import { getPreviousMonth } from '../support/dates';

function openBilling({ navigate }) {
  return navigate('Billing');
}

defineScenes('billing', [
  { name: 'preview', height: 1700, steps: openBilling },
  { name: 'empty', isEmpty: true, steps: openBilling },
  {
    name: 'issued',
    async steps({ page, navigate, t }) {
      await navigate('Billing');
      await clickButton(page, t('contracts:billing.previousMonth'));
    },
  },
  {
    name: 'refused',
    isEmpty: true,
    async steps({ page, api, navigate, t }) {
      const device = await createCopier(api);
      await createCopierContract(api, device);
      await createCopierContract(api, device, { title: 'Przeglądy', monthlyNet: '0' });
      await createCopierContract(
        api,
        await createCopier(api, { name: 'Apteka Słoneczna', address: null }),
      );
      await api.post('/billing-runs', { month: getPreviousMonth().month });
      await navigate('Billing');
      await clickButton(page, t('contracts:billing.issue', { count: 2 }));
      await clickButton(page, t('contracts:billing.confirmIssue'));
      await page
        .getByRole('heading', { name: t('contracts:billing.sections.issued'), exact: true })
        .waitFor();
    },
  },
]);
