import { clickButton, defineScenes, disconnectApi, fillField } from '../support';

async function fillAccount({ page, workspace, t }) {
  const { workspaceCode, email } = workspace.getCredentials('office');
  await fillField(page, t('auth:workspaceCode'), workspaceCode);
  await fillField(page, t('contact.email'), email);
}

async function submitWrongPassword(context) {
  const { page, t } = context;
  await fillAccount(context);
  await fillField(page, t('auth:password'), 'incorrect-password');
  await clickButton(page, t('auth:signIn'));
}

/** Returns steps that press the buttons labelled `labelKeys`, in order. */
function pressButtons(...labelKeys) {
  return async ({ page, t }) => {
    for (const labelKey of labelKeys) await clickButton(page, t(labelKey));
  };
}

const SCENES = [
  { name: 'sign-in' },
  { name: 'sign-in-field-errors', steps: pressButtons('auth:signIn') },
  { name: 'sign-in-refused', steps: submitWrongPassword },
  { name: 'sign-in-submitting', heldPath: '/auth/login', steps: submitWrongPassword },
  {
    name: 'sign-in-offline',
    async steps(context) {
      await disconnectApi(context.page);
      await submitWrongPassword(context);
    },
  },
  {
    name: 'server-address',
    steps: ({ page }) => page.getByRole('button', { name: /http:/ }).click(),
  },
  { name: 'registration', steps: pressButtons('auth:registration.title') },
  {
    name: 'registration-created',
    isEmpty: true,
    async steps({ page, workspace, t }) {
      const { email, password } = workspace.getCredentials('owner');
      await clickButton(page, t('auth:registration.title'));
      await fillField(page, t('auth:registration.companyName'), 'Rowery Szprycha');
      await fillField(page, t('auth:registration.ownerName'), 'Jan Lis');
      await fillField(page, t('contact.email'), email);
      await fillField(page, t('auth:password'), password);
      await clickButton(page, t('auth:registration.submit'));
    },
  },
  { name: 'forgot-password', steps: pressButtons('auth:reset.link') },
  { name: 'code', steps: pressButtons('auth:code.title') },
  { name: 'code-errors', steps: pressButtons('auth:code.title', 'auth:code.submit') },
];

defineScenes(
  'auth',
  SCENES.map((scene) => ({ ...scene, role: null })),
);
