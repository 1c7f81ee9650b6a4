import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** For the presentation adapters only. Screens reach data through the stores. */
export function useServices() {
  return useContext(ServicesContext);
}
