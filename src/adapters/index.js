import { files } from './files';
import { keyValueStorage } from './keyValueStorage';
import { network } from './network';
import { printing } from './printing';
import { sharing } from './sharing';
import { system } from './system';
import { tokenStorage } from './tokenStorage';

/** The phone's implementation of the `adapters` prop of `App`. */
export const deviceAdapters = {
  files,
  keyValueStorage,
  network,
  printing,
  sharing,
  system,
  tokenStorage,
};
