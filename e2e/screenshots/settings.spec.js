import { clickTab, defineScenes } from '../support';

function clickFirstButton({ page, t }, key) {
  return page
    .getByRole('button', { name: t(key) })
    .first()
    .click();
}

function openMore({ page, t }) {
  return clickTab(page, t('settings:more'));
}

/** Returns steps that open `routeName`, and then press the button labelled `buttonKey`, if given. */
function openRoute(routeName, buttonKey) {
  return async (context) => {
    await context.navigate(routeName);
    if (buttonKey) await clickFirstButton(context, buttonKey);
  };
}

function openTechnician(routeName) {
  return ({ navigate, workspace }) => navigate(routeName, { userId: workspace.technician.user.id });
}

defineScenes('settings', [
  { name: 'more', height: 1900, steps: openMore },
  { name: 'more-technician', role: 'technician', steps: openMore },
  {
    name: 'sign-out',
    async steps(context) {
      await openMore(context);
      await clickFirstButton(context, 'settings:signOut.action');
    },
  },
  { name: 'preferences', steps: openRoute('Preferences') },
  { name: 'company', height: 1900, steps: openRoute('CompanySettings') },
  {
    name: 'company-vat-change',
    async steps({ page, navigate, t }) {
      const getSelect = (key) => page.getByRole('combobox', { name: t(`settings:company.${key}`) });
      await navigate('CompanySettings');
      await getSelect('fields.vatFiling').selectOption(t('settings:company.vatFilings.quarterly'));
      await getSelect('vatChange.from').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'company-missing-fields',
    isEmpty: true,
    async steps({ page, api, navigate }) {
      const emptyFields = { nip: null, buildingNumber: null, postalCode: null };
      await api.patch('/company', { ...emptyFields, name: 'Rowery Szprycha' });
      await page.getByText('Rowery Szprycha').waitFor();
      await navigate('CompanySettings', { missingFields: Object.keys(emptyFields) });
    },
  },
  { name: 'numbering', steps: openRoute('NumberingSettings') },
  {
    name: 'numbering-pattern',
    isEmpty: true,
    steps: openRoute('NumberingSettings', 'settings:numbering.documentTypes.invoice'),
  },
  { name: 'staff', steps: openRoute('Staff') },
  { name: 'staff-new', steps: openRoute('StaffEditor') },
  { name: 'staff-detail', steps: openTechnician('StaffDetail') },
  { name: 'staff-editor', steps: openTechnician('StaffEditor') },
  {
    name: 'staff-invited',
    isEmpty: true,
    async steps({ api, navigate }) {
      const user = await api.post('/users', {
        name: 'Aleksandra Brzęczyszczykiewicz',
        email: 'aleksandra.brzeczyszczykiewicz@example.com',
        role: 'office',
      });
      await navigate('StaffDetail', { userId: user.id });
    },
  },
  { name: 'profile', role: 'technician', steps: openRoute('Profile') },
  { name: 'password', steps: openRoute('Profile', 'staff:password.change') },
]);
