import { clickButton, defineScenes, disconnectApi, waitForStableScreen } from '../support';

defineScenes('dashboard', [
  { name: 'owner' },
  { name: 'office', role: 'office', height: 1300 },
  { name: 'technician', role: 'technician' },
  { name: 'technician-empty', role: 'technician', isEmpty: true },
  { name: 'first-steps', isEmpty: true },
  { name: 'demo', role: null, steps: ({ page, t }) => clickButton(page, t('auth:tryDemo')) },
  { name: 'loading', heldPath: '/dashboard' },
  { name: 'error', refusedPath: '/dashboard' },
  {
    name: 'offline',
    role: 'technician',
    async steps({ page, t }) {
      await waitForStableScreen(page);
      await disconnectApi(page);
      await page.getByText(t('sync:banner.offline')).waitFor();
    },
  },
]);
