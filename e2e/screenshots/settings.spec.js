import { defineScenes } from '../support';

defineScenes('settings', [
  { name: 'sign-in', role: null },
  {
    name: 'more',
    steps: ({ page, t }) => page.getByRole('tab', { name: t('settings:more') }).click(),
  },
]);
