import { screen, waitFor } from '@testing-library/react-native';

import logins from '../../dev/logins.json';
import { fillField, pressControl, renderApp, restartApp, server } from '../support/app';
import { readStoredText } from '../support/storage';

const ACCOUNT = { workspaceCode: logins.workspaceCode, email: logins.users.office.email };

async function openSignIn() {
  const adapters = await renderApp({ role: null });
  await fillField('Workspace code', ACCOUNT.workspaceCode);
  await fillField('E-mail', ACCOUNT.email);
  return adapters;
}

async function submitPassword(password = logins.password) {
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitCode(code) {
  await fillField('One-time code', code);
  await fillField('New password', logins.password);
  await pressControl('Set password and sign in');
}

function findDashboard() {
  return screen.findByRole('heading', { name: 'Today' });
}

describe('sign-in', () => {
  test('the tokens are stored only in tokenStorage', async () => {
    const { tokenStorage, keyValueStorage } = await openSignIn();

    await submitPassword();

    await findDashboard();
    const tokenPattern = new RegExp(
      [...server.accessTokens.keys(), ...server.refreshTokens.keys()].join('|'),
    );
    expect(await readStoredText(tokenStorage)).toMatch(tokenPattern);
    expect(await readStoredText(keyValueStorage)).not.toMatch(tokenPattern);
  });

  test('wrong credentials are explained and the input stays', async () => {
    await openSignIn();

    await submitPassword('incorrect');

    expect(await screen.findByText(/^Wrong workspace code/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(ACCOUNT.email)).toBeOnTheScreen();
  });

  test('a disabled account is explained', async () => {
    server.users.office.active = false;
    await openSignIn();

    await submitPassword();

    expect(await screen.findByText(/^This account is disabled/)).toBeOnTheScreen();
  });

  test('Retry signs in after the server was unreachable', async () => {
    server.setReachable(false);
    await openSignIn();
    await submitPassword();
    await screen.findByText(/^Cannot reach the server/);
    server.setReachable(true);

    await pressControl('Retry');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  test('Try demo opens a demo workspace', async () => {
    await renderApp({ role: null });

    await pressControl('Try demo');

    await findDashboard();
    expect(server.listCalls('create_demo_workspace')).toHaveLength(1);
  });

  test.each([true, false])(
    'registration follows registrationEnabled=%s',
    async (registrationEnabled) => {
      server.setHandler('get_auth_options', () => ({ registrationEnabled, emailEnabled: false }));
      await renderApp({ role: null });

      // This text proves that the options have loaded.
      await pressControl('Forgot password?');
      await screen.findByText('This server sends no e-mail');
      await pressControl('Close');

      await screen.findByRole('button', { name: 'Sign in' });
      expect(Boolean(screen.queryByText('Create a workspace'))).toBe(registrationEnabled);
    },
  );
});

describe('server address', () => {
  test('without an address, an action reopens the server sheet', async () => {
    await renderApp({ role: null, preferences: { serverUrl: null } });
    await pressControl('Close');
    await screen.findByRole('button', { name: 'Enter the server address' });

    await pressControl('Try demo');

    expect(await screen.findByText(/has no server address yet/)).toBeOnTheScreen();
  });

  test('an entered address is used after a restart', async () => {
    const adapters = await renderApp({ role: null, preferences: { serverUrl: null } });
    await fillField('Server address', `${server.url}/`);
    await pressControl('Save');
    await screen.findByRole('button', { name: `Server: ${server.url}` });

    await restartApp(adapters);
    await pressControl('Try demo');

    expect(await findDashboard()).toBeOnTheScreen();
  });
});

describe('e-mailed codes', () => {
  test('a password reset signs in with the code', async () => {
    server.setHandler('get_auth_options', () => ({ emailEnabled: true }));
    server.setHandler('set_password_with_code', () => server.createSignIn(server.users.office));
    await openSignIn();
    await pressControl('Forgot password?');
    await pressControl('Send code');

    await submitCode('1234 5678');

    await findDashboard();
    expect(server.listCalls('request_password_reset')).toMatchObject([{ body: ACCOUNT }]);
    expect(server.listCalls('set_password_with_code')).toMatchObject([
      { body: { ...ACCOUNT, code: '12345678', password: logins.password } },
    ]);
  });

  test('a wrong code is a field error', async () => {
    server.refuseOperation('set_password_with_code', {
      status: 422,
      code: 'validation_failed',
      details: { fields: [{ path: 'code', code: 'invalid_code' }] },
    });
    await openSignIn();
    await pressControl('I have a code');

    await submitCode('00000000');

    expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('the chosen theme applies after a restart', async () => {
    const adapters = await renderApp({ route: 'Preferences' });
    await pressControl('Dark', 'radio');
    await screen.findByRole('radio', { name: 'Dark', checked: true });
    adapters.system.setColorScheme.mockClear();

    await restartApp(adapters);

    await waitFor(() => expect(adapters.system.setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  test('the chosen language applies at once and after a restart', async () => {
    const adapters = await renderApp({ route: 'Preferences' });

    await pressControl('Polski', 'radio');
    await screen.findByRole('heading', { name: 'Motyw i język' });
    await restartApp(adapters);

    expect(await screen.findByRole('heading', { name: 'Dziś' })).toBeOnTheScreen();
  });
});
