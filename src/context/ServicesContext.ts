import { createContext, useContext } from 'react';

import type { DeviceServices } from '../services/types';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside DeviceProvider');
  }
  return services;
}
