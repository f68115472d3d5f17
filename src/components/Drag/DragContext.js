import { createContext, useContext } from 'react';

export const DragContext = createContext(null);

export function useDragContext() {
  return useContext(DragContext);
}
