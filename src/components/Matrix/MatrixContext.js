import { createContext, useContext } from 'react';

/**
 * `{ project, actions, registry, selectionScope, getQuadrantName }`.
 * `project` is undefined across projects.
 */
export const MatrixContext = createContext(null);

export function useMatrixContext() {
  return useContext(MatrixContext);
}
