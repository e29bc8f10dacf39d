import { clickButton, clickTab, defineScenes } from '../support';
import { getToday } from '../support/dates';

const REPORT_NAMES = [
  'sales',
  'costs',
  'customer-turnover',
  'service-work',
  'technician-settlement',
  'service-result',
];

function openReports({ navigate }) {
  return navigate('Reports');
}

async function openReport({ page, navigate, t }, reportName) {
  await navigate('Reports');
  await clickTab(page, t(`reports:${reportName}.tab`));
}

defineScenes('reports', [
  ...REPORT_NAMES.map((name) => ({
    name,
    height: 1150,
    steps: (context) => openReport(context, name),
  })),
  { name: 'empty', isEmpty: true, steps: openReports },
  { name: 'loading', heldPath: '/reports/sales', steps: openReports },
  { name: 'error', refusedPath: '/reports/sales', steps: openReports },
  {
    name: 'previous-year',
    async steps({ page, navigate, t }) {
      await navigate('Reports');
      await page.getByRole('radio', { name: t('reports:period.year') }).click();
      await clickButton(page, t('reports:period.previous'));
    },
  },
  {
    name: 'custom-period',
    async steps({ page, navigate, t }) {
      const today = new Date();
      const dayTestIdPrefix = `react-native-paper-dates-day-${today.getFullYear()}-${today.getMonth()}`;
      await navigate('Reports');
      await page.getByRole('radio', { name: t('reports:period.month'), exact: true }).click();
      await page.getByRole('radio', { name: t('filters.customPeriod') }).click();
      await page.getByTestId(`${dayTestIdPrefix}-1`).click();
      await page.getByTestId(`${dayTestIdPrefix}-14`).click();
      await page.getByTestId('react-native-paper-dates-save').click();
    },
  },
  {
    name: 'negative-result',
    isEmpty: true,
    async steps(context) {
      const supplier = await context.api.post('/suppliers', { name: 'Hurt-Tech' });
      await context.api.post('/payables', {
        supplierId: supplier.id,
        docNumber: 'FZ/7',
        category: 'Czynsz',
        dueDate: getToday(),
        gross: '1254300.00',
      });
      await openReport(context, 'service-result');
    },
  },
  {
    name: 'share',
    async steps({ page, navigate, t }) {
      await navigate('Reports');
      await clickButton(page, t('reports:share.title'));
    },
  },
  {
    name: 'own-settlement',
    role: 'technician',
    steps: ({ navigate }) => navigate('OwnSettlement'),
  },
  {
    name: 'settlement-orders',
    async steps(context) {
      await openReport(context, 'technician-settlement');
      await context.page
        .getByRole('button', { name: context.workspace.technician.user.name })
        .click();
    },
  },
]);
