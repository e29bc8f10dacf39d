import { network } from '../../src/adapters/network';
import { files } from './files';
import { printing } from './printing';
import { sharing } from './sharing';
import { keyValueStorage, tokenStorage } from './storage';
import { system } from './system';

/** The browser's implementation of the interface of `deviceAdapters`. */
export const browserAdapters = {
  files,
  keyValueStorage,
  network,
  printing,
  sharing,
  system,
  tokenStorage,
};
