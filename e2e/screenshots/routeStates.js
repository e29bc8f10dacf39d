/** The loading, error and offline state of each route that reads data, for the `states` projects. */
import kebabCase from 'lodash/kebabCase';
import omit from 'lodash/omit';

import { ROUTE_SAMPLES } from '../../tests/platform/routeSamples';
import { defineScenes, disconnectApi } from '../support';
import { ALL_PATHS } from '../support/responses';

const TAB_NAMES = ['Today', 'Orders', 'Customers', 'Invoices', 'Stock'];
const TECHNICIAN_ROUTE_NAMES = ['OwnSettlement', 'Stock'];
const STATIC_ROUTE_NAMES = [
  'ChecklistEditor',
  'ForgotPassword',
  'Imports',
  'More',
  'Preferences',
  'Registration',
  'Scanner',
  'SetPassword',
  'SignIn',
  'UnsyncedChanges',
];

for (const [routeName, { params }] of Object.entries(omit(ROUTE_SAMPLES, STATIC_ROUTE_NAMES))) {
  const role = TECHNICIAN_ROUTE_NAMES.includes(routeName) ? 'technician' : 'owner';
  const openRoute = ({ navigate }) =>
    TAB_NAMES.includes(routeName)
      ? navigate('Main', { screen: routeName })
      : navigate(routeName, params);

  defineScenes(kebabCase(routeName), [
    { name: 'loading', role, heldPath: ALL_PATHS, steps: openRoute },
    { name: 'error', role, refusedPath: ALL_PATHS, steps: openRoute },
    {
      name: 'offline',
      role,
      heldPath: ALL_PATHS,
      async steps({ page, navigate }) {
        await disconnectApi(page);
        await page.context().unrouteAll();
        await page.reload();
        await openRoute({ navigate });
      },
    },
  ]);
}
