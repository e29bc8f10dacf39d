import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import { keyValueStorage } from '../../src/adapters/keyValueStorage';
import { tokenStorage } from '../../src/adapters/tokenStorage';

// An automatic mock has only the functions that the installed package exports.
jest.mock('expo-secure-store');

test.each([
  ['getItem', 'getItemAsync', ['session']],
  ['setItem', 'setItemAsync', ['session', '{}']],
  ['removeItem', 'deleteItemAsync', ['session']],
])(
  'tokenStorage.%s calls %s on a device-only keychain item',
  async (method, nativeMethod, parameters) => {
    await tokenStorage[method](...parameters);

    expect(jest.mocked(SecureStore)[nativeMethod]).toHaveBeenCalledWith(...parameters, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
);

test.each([
  ['getItem', 'getItemAsync', ['queue'], '[]'],
  ['setItem', 'setItemAsync', ['queue', '[]'], undefined],
  ['removeItem', 'removeItemAsync', ['queue'], undefined],
  ['getAllKeys', 'getAllKeysAsync', [], ['queue']],
])(
  'keyValueStorage.%s yields the result of %s',
  async (method, nativeMethod, parameters, expected) => {
    const nativeCall = jest.spyOn(Storage, nativeMethod).mockResolvedValue(expected);

    expect(await keyValueStorage[method](...parameters)).toEqual(expected);
    expect(nativeCall).toHaveBeenCalledWith(...parameters);
  },
);

test('a failed write rejects, so that the caller knows that nothing was stored', async () => {
  jest.spyOn(Storage, 'setItemAsync').mockRejectedValue(new Error('Disk is full'));

  await expect(keyValueStorage.setItem('queue', '[]')).rejects.toThrow('Disk is full');
});
