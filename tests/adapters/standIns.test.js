import mapValues from 'lodash/mapValues';

import { browserAdapters } from '../../dev/stand-ins';
import { deviceAdapters } from '../../src/adapters';

function listMembers(adapters) {
  return mapValues(adapters, (adapter) => Object.keys(adapter).sort());
}

test('the browser stand-ins have the members of the device adapters', () => {
  expect(listMembers(browserAdapters)).toEqual(listMembers(deviceAdapters));
});
