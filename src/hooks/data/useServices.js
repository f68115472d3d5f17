import { use } from 'react';

import { ServicesContext } from './contexts';

/** `billing`, `push` and `fileStore` are undefined in a build whose entry hands none in. */
export function useServices() {
  return use(ServicesContext);
}
