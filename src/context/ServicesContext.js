import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('../services/interfaces').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
