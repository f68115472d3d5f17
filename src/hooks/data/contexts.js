import { createContext } from 'react';

/** `{ config, billing, push, fileStore }`, from the entry point. */
export const ServicesContext = createContext(null);
export const SessionContext = createContext(null);
/** `{ account, engine }`: the signed-in user's, or a client link's. */
export const DataContext = createContext(null);
