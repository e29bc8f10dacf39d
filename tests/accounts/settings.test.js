import { screen } from '@testing-library/react-native';

import logins from '../../dev/logins.json';
import { getToday } from '../../src/utils/dates';
import { fillField, pressControl, renderApp, selectOption, server } from '../support/app';
import { listRequestBodies } from '../support/requests';

test('More lists no company settings for the office', async () => {
  await renderApp({ role: 'office' });

  await pressControl('More', 'tab');

  await screen.findByText('Theme and language');
  expect(screen.queryByText(/Company and VAT|Document numbering|Staff and roles/)).toBeNull();
});

describe('company', () => {
  test('saving sends the changed field and updates the session', async () => {
    await renderApp({ route: 'CompanySettings' });
    await fillField('Company name', 'Rowery Szprycha');

    await pressControl('Save');

    await pressControl('More', 'tab');
    expect(await screen.findByText('Rowery Szprycha')).toBeOnTheScreen();
    expect(listRequestBodies('update_company')).toEqual([{ name: 'Rowery Szprycha' }]);
  });

  test("a sole trader's birth date is sent as an ISO date", async () => {
    await renderApp({ route: 'CompanySettings' });
    await selectOption('Legal form', 'Sole trader');
    await fillField('Date of birth', '7.4.1981');

    await pressControl('Save');

    await screen.findByText('Company details saved');
    expect(listRequestBodies('update_company')).toEqual([
      { legalForm: 'sole_trader', ownerBirthDate: '1981-04-07' },
    ]);
  });

  async function selectQuarterlyFiling({ createdAt }) {
    Object.assign(server.company, { createdAt, vatFiling: 'monthly' });
    await renderApp({ route: 'CompanySettings' });
    await selectOption('VAT filing', 'Quarterly');
  }

  async function saveCompany() {
    await pressControl('Save');
    await screen.findByText('Company details saved');
    return listRequestBodies('update_company')[0];
  }

  test('a switch to quarterly filing applies from the start of a quarter', async () => {
    await selectQuarterlyFiling({ createdAt: '2020-01-01T10:00:00Z' });

    expect(await saveCompany()).toEqual({
      vatFiling: 'quarterly',
      vatSettingsFrom: expect.stringMatching(/-(01|04|07|10)-01$/),
    });
  });

  test('a corrected filing applies to every month', async () => {
    await selectQuarterlyFiling({ createdAt: '2020-01-01T10:00:00Z' });

    await selectOption('The change applies from', 'The start');

    expect(await saveCompany()).toEqual({ vatFiling: 'quarterly' });
  });

  test("a new company's filing applies to every month", async () => {
    await selectQuarterlyFiling({ createdAt: new Date().toISOString() });

    expect(await saveCompany()).toEqual({ vatFiling: 'quarterly' });
  });

  test('the error of a long payment term names the limit', async () => {
    await renderApp({ route: 'CompanySettings' });
    await fillField('Payment term', '366');

    await pressControl('Save');

    expect(await screen.findByText('At most 365 days.')).toBeOnTheScreen();
  });

  test('a missing field is marked until it is filled in', async () => {
    await renderApp({ route: 'CompanySettings', params: { missingFields: ['nip', 'city'] } });
    await screen.findByText('Fill in or correct: NIP, City.');
    expect(screen.getAllByText('Fill this in.')).toHaveLength(2);

    await fillField('City', 'Łódź');

    expect(screen.getAllByText('Fill this in.')).toHaveLength(1);
  });

  test('saving needs a connection', async () => {
    server.setReachable(false);

    await renderApp({ route: 'CompanySettings' });

    expect(await screen.findByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });
});

describe('numbering', () => {
  async function openSeries(fields) {
    const series = { documentType: 'invoice', pattern: 'FV/{n}/{yyyy}', nextNumber: 1, ...fields };
    server.setHandler('list_number_series', () => ({ items: [series] }));
    await renderApp({ route: 'NumberingSettings' });
    await pressControl(/^Invoice/);
  }

  test('the example follows the pattern and the starting number', async () => {
    const [year, month] = getToday().split('-');
    await openSeries();

    await fillField('Pattern', 'F-{n}/{mm}/{yyyy}');
    await fillField('Starting number', '120');

    expect(screen.getByText(`F-120/${month}/${year}`)).toBeOnTheScreen();
  });

  test('the starting number is saved', async () => {
    server.setHandler('update_number_series', () => ({ example: 'FV/120/2027' }));
    await openSeries();
    await fillField('Starting number', '120');

    await pressControl('Save');

    await screen.findByText('Saved. Next number: FV/120/2027');
    expect(listRequestBodies('update_number_series')).toEqual([{ nextNumber: 120 }]);
  });

  test('a used series has no starting number field', async () => {
    await openSeries({ isUsed: true });

    await screen.findByText(/^This series is in use/);
    expect(screen.queryByLabelText('Starting number')).toBeNull();
  });

  test('a conflict names the other pattern', async () => {
    const pattern = 'KOR/{n}/{yyyy}';
    server.refuseOperation('update_number_series', {
      code: 'pattern_conflict',
      details: { pattern },
    });
    await openSeries();
    await fillField('Pattern', pattern);

    await pressControl('Save');

    expect(
      await screen.findByText(`from the pattern ${pattern}`, { exact: false }),
    ).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function fillNewUser({ emailEnabled }) {
    server.setHandler('get_auth_options', () => ({ emailEnabled }));
    await renderApp({ route: 'StaffEditor' });
    await fillField('Full name', 'Jan Lis');
    await fillField('E-mail', 'jan@example.com');
  }

  function openTechnician() {
    return renderApp({ route: 'StaffDetail', params: { userId: server.users.technician.id } });
  }

  test('an invitation carries the commission and the van, and no password', async () => {
    const van = server.addRecord('/warehouses', { name: 'Bus 1', isVan: true });
    await fillNewUser({ emailEnabled: true });
    await screen.findByText(/^Parts are issued from this van/);
    await fillField('Commission', '12,5');
    await selectOption('Van', 'Bus 1');

    await pressControl('Send invitation');

    await screen.findByRole('heading', { name: 'Staff member' });
    expect(listRequestBodies('create_user')).toEqual([
      {
        id: expect.any(String),
        name: 'Jan Lis',
        email: 'jan@example.com',
        role: 'technician',
        commissionPct: '12.5',
        vanId: van.id,
      },
    ]);
  });

  test('a server without e-mail requires a first password', async () => {
    await fillNewUser({ emailEnabled: false });

    await pressControl('Create account');
    await screen.findByText('Check the marked fields.');
    await fillField('First password', logins.password);
    await pressControl('Create account');

    await screen.findByText('Account created');
    expect(listRequestBodies('create_user')).toMatchObject([{ password: logins.password }]);
  });

  test('the refusal to demote the last owner is explained', async () => {
    server.users.owner.commissionPct = '0';
    server.refuseOperation('update_user', { code: 'last_owner' });
    await renderApp({ route: 'StaffEditor', params: { userId: server.users.owner.id } });
    await pressControl('Office', 'radio');

    await pressControl('Save');

    expect(await screen.findByText(/^The company needs an active owner/)).toBeOnTheScreen();
  });

  test('an account is disabled after confirmation', async () => {
    await openTechnician();
    await pressControl('Disable account');
    await screen.findByText('Disable this account?');

    await pressControl('Disable account');

    await screen.findByRole('button', { name: 'Enable account' });
    expect(listRequestBodies('update_user')).toEqual([{ active: false }]);
  });

  test('a pending invitation can be resent', async () => {
    server.users.technician.isInvited = true;
    await openTechnician();

    await pressControl('Resend invitation');

    await screen.findByText(/^Invitation sent/);
    expect(server.listCalls('resend_invitation')).toMatchObject([
      { path: { userId: server.users.technician.id } },
    ]);
  });

  test("the owner sets another user's password", async () => {
    await openTechnician();
    await pressControl('Set password');
    await fillField('New password', logins.password);

    await pressControl('Save password');

    await screen.findByText('Password saved');
    expect(listRequestBodies('set_user_password')).toEqual([{ password: logins.password }]);
  });
});

test('a user changes their password from More', async () => {
  const newPassword = 'ż'.repeat(64);
  server.users.technician.hasPassword = true;
  await renderApp({ role: 'technician' });
  await pressControl('More', 'tab');
  await pressControl(new RegExp(server.users.technician.name));
  await pressControl('Change password');
  await fillField('Current password', logins.password);
  await fillField('New password', newPassword);

  await pressControl('Save password');

  await screen.findByText('Password saved');
  expect(listRequestBodies('change_own_password')).toEqual([
    { currentPassword: logins.password, newPassword },
  ]);
});
