import { use } from 'react';

import { SessionContext } from './contexts';

/** `callOperation(name, input)`, which shows nothing. It rejects with `{ code, reason, details }`. */
export function useCallOperation() {
  return use(SessionContext).callOperation;
}
