/** Runs after all variants, as the project `route-coverage`. */
import { expect, test } from '../support';
import { listCapturedRouteNames, listRouteNames } from '../support/routes';

for (const role of [null, 'owner', 'office', 'technician']) {
  test(`each ${role ?? 'signed-out'} route has a scene`, async ({ openApp, stack }) => {
    const routeNames = await listRouteNames(await openApp(role));
    const capturedNames = listCapturedRouteNames(stack);

    const missingNames = routeNames.filter((name) => !capturedNames.includes(name));

    expect(missingNames, 'Routes without a scene in e2e/screenshots/').toEqual([]);
  });
}
