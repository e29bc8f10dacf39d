import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import uniqBy from 'lodash/uniqBy';

import { navigationRef } from '../../src/navigation/navigationRef';
import { listRoutes, listTabs } from '../../src/navigation/routes';
import { authRoutes } from '../../src/navigation/routes/authRoutes';
import { renderApp, waitForQueries } from '../support/app';
import { findNativeViolations } from '../support/nativeViolations';
import { serveSampleResponses } from '../support/sampleResponses';
import { ROUTE_SAMPLES } from './routeSamples';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));

function listRoleRoutes(role) {
  const tabs = [...listTabs(role), { name: 'More' }].map((tab) => ({ ...tab, isTab: true }));
  return [...tabs, ...listRoutes(role)].map((route) => ({ ...route, role }));
}

const ROUTES = uniqBy(
  [
    ...authRoutes.map((route) => ({ ...route, role: null })),
    ...['owner', 'office', 'technician'].flatMap(listRoleRoutes),
  ],
  'name',
);

async function expectLoadedContent() {
  await waitForQueries();
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.queryAllByText(/Could not load this|Not on this phone yet/).length).toBe(0);
  expect(findNativeViolations(screen.toJSON())).toEqual([]);
}

test('routeSamples.js has a sample for every route', () => {
  expect(Object.keys(ROUTE_SAMPLES).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

test.each(ROUTES)('$name renders with data', async ({ name, role, isTab }) => {
  const { params, fields } = ROUTE_SAMPLES[name];
  serveSampleResponses(fields);

  await renderApp(
    isTab ? { role, route: 'Main', params: { screen: name } } : { role, route: name, params },
  );

  await expectLoadedContent();
  expect(navigationRef.getRootState().routes.at(-1).name).toBe(isTab ? 'Main' : name);
  for (const topTab of isTab ? [] : screen.queryAllByRole('tab', { selected: false })) {
    await act(async () => fireEvent.press(topTab));
    await expectLoadedContent();
  }
});
